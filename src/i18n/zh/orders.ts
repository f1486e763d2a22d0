import type { orders as english } from '../en/orders';
import type { Translation } from '../translation';

export const orders: Translation<typeof english> = {
  title: '我的工单',
  emptyTitle: '暂无工单',
  emptyMessage: '调度员派给您的工单会显示在这里。',
  noOrganization: '您还未加入服务团队，请向调度员索取邀请码。',
};
