import type { serviceCode as english } from '../en/serviceCode';
import type { Translation } from '../translation';

export const serviceCode: Translation<typeof english> = {
  title: '关联服务公司',
  explanation: '请向服务公司索取服务码。关联后，其调度员可以查看本电站并接收报修，但无法控制机组。',
  replaces: '{{organization}}将无法再查看本电站。',
  label: '服务码',
  save: '关联',
  saved: '{{name}}现由{{organization}}提供服务',
};
