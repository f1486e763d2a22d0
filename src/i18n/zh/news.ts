import type { news as english } from '../en/news';
import type { Translation } from '../translation';

export const news: Translation<typeof english> = {
  latest: '最新',
  article: '文章',
  write: '写文章',
  edited: '编辑于 {{time}}',
  empty: {
    title: '暂无资讯',
    reader: '服务公司发布的行业资讯和运维建议会显示在这里。',
    publisher: '向客户和员工发布行业资讯和运维建议。',
  },
  unavailable: {
    title: '文章已无法查看',
    message: '文章已被撤回，或发布方已不再与您合作。',
    action: '查看全部资讯',
  },
  editor: {
    title: '标题',
    body: '正文',
    bodyHint: '纯文本，换行即分段。',
    tooLong: '现有 {{length}} 个字，请缩短到 {{limit}} 字以内。',
    create: {
      title: '新文章',
      effect: '发布后，将通知所有接收本公司资讯的用户。',
      submit: '发布',
      done: '文章已发布',
    },
    edit: {
      title: '编辑文章',
      effect: '读者会立即看到修改，但不会再次收到通知。',
      submit: '保存修改',
      done: '文章已更新',
    },
  },
  withdraw: {
    action: '撤回文章',
    title: '撤回这篇文章？',
    message: '撤回后所有读者都将无法查看，且不能恢复。',
    confirm: '撤回',
    done: '文章已撤回',
  },
};
