import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { WorkOrder } from '../../api/orderCache';
import { getOrderZone } from './orderDisplay';
import { ReportHeading } from './ReportHeading';
import { WorkReport } from './WorkReport';

/** Work that the server kept although it does not count towards the order. */
export function FlaggedWork({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  return order.flaggedWork.map((work, index) => (
    <Fragment key={index}>
      <ReportHeading
        color="warning"
        label={t(`orders.flaggedWork.${work.flag}`)}
        technician={work.technician}
      />
      <WorkReport report={work} zone={getOrderZone(order)} />
    </Fragment>
  ));
}
