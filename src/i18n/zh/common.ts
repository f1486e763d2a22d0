import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  appName: 'Headrace',
  back: '返回',
  cancel: '取消',
  close: '关闭',
  continue: '继续',
  delete: '删除',
  done: '完成',
  edit: '编辑',
  loading: '加载中',
  retry: '重试',
  save: '保存',
  signOut: '退出登录',
  tabs: { Board: '调度台', Stations: '电站', Alarms: '告警', Orders: '工单', Settings: '设置' },
  accountUnavailable: '无法加载账号信息',
  roles: { operator: '电站业主', technician: '现场技术员', dispatcher: '调度员' },
  unitStates: {
    stopped: '已停机',
    starting: '开机中',
    running: '运行中',
    stopping: '停机中',
    fault: '故障',
    offline: '离线',
  },
  validation: {
    required: '请填写此项。',
    number: '请输入数字，例如 102.5。',
    integer: '请输入整数。',
    minimum: '不能小于 {{limit}}。',
    maximum: '不能大于 {{limit}}。',
    greaterThan: '必须大于 {{limit}}。',
  },
  crash: { title: '页面出现问题', message: '电站运行不受影响，请重新加载。', reload: '重新加载' },
};
