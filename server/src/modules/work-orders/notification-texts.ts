import type { LocalizedText } from '../notifications/localized-text.js';
import type { OrderRow } from './tables.js';

const ORDER_TYPE_NAMES = {
  repair: { en: 'repair', zh: '维修' },
  patrol: { en: 'patrol', zh: '巡查' },
  inspection: { en: 'inspection', zh: '检查' },
};

/** They name no person, because a stored notification can outlive an account. */
export function getOrderTexts({ type, dueDate }: OrderRow) {
  const { en, zh } = ORDER_TYPE_NAMES[type];
  const formatDueDate = (locale: string) =>
    new Date(dueDate).toLocaleDateString(locale, {
      day: 'numeric',
      month: 'long',
      timeZone: 'UTC',
    });
  const due = { en: formatDueDate('en-GB'), zh: formatDueDate('zh-CN') };
  return {
    received: { en: `New ${en} order, due ${due.en}.`, zh: `新的${zh}工单，${due.zh}到期。` },
    edited: {
      en: `Your ${en} order changed. It’s due ${due.en}.`,
      zh: `${zh}工单有更新，${due.zh}到期。`,
    },
    removed: {
      en: `The ${en} order went to another technician.`,
      zh: `${zh}工单已改派给其他技术员。`,
    },
    planned: {
      en: `A technician will do the ${en} by ${due.en}.`,
      zh: `技术员将在${due.zh}前上门${zh}。`,
    },
    unassigned: {
      en: `The ${en} order needs a new technician.`,
      zh: `${zh}工单需要重新指派技术员。`,
    },
    en_route: { en: 'The technician is on the way.', zh: '技术员已出发。' },
    on_site: { en: 'The technician has arrived.', zh: '技术员已到达现场。' },
    completed: {
      en: `The ${en} is complete. The report is ready.`,
      zh: `${zh}已完成，可查看报告。`,
    },
    followUp: {
      en: 'A check failed, so a follow-up request was opened.',
      zh: '有检查项未通过，已生成跟进申请。',
    },
    cancelled: { en: `The ${en} order was cancelled.`, zh: `${zh}工单已取消。` },
    flagged: {
      en: `Work arrived for the ${en} order after it was cancelled or reassigned.`,
      zh: `${zh}工单取消或改派后，又收到了现场记录。`,
    },
  } satisfies Record<string, LocalizedText>;
}
