import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { WorkOrder } from '../../api/orderCache';
import { Banner } from '../../components/Banner';
import { getOrderZone } from './orderDisplay';
import { WorkReport } from './WorkReport';

/** Work that the server kept although it does not count towards the order. */
export function FlaggedWork({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  return order.flaggedWork.map((work, index) => (
    <Fragment key={index}>
      <Banner
        icon="flag"
        tone="warning"
        title={t(`orders.flaggedWork.${work.flag}`)}
        message={work.technician?.displayName}
      />
      <WorkReport report={work} zone={getOrderZone(order)} />
    </Fragment>
  ));
}
