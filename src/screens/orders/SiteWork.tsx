import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WorkOrder } from '../../api/orderCache';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PhotoPicker } from '../../components/photos/PhotoPicker';
import { SectionLabel } from '../../components/SectionLabel';
import { SITE_READING_CODES } from '../../format/siteReadings';
import { enqueueOrderUpdate } from '../../offline/offlineQueue';
import { getDraft, useNoteDraft } from '../../offline/orderDrafts';
import { ChecklistCard } from './ChecklistCard';
import { NoteCard } from './NoteCard';
import { ReadingsSheet } from './ReadingsSheet';
import { ReadingTiles } from './ReadingTiles';

const MAX_PHOTO_COUNT = 20;

export interface SiteWorkProps {
  order: WorkOrder;
  checklistRef: Ref<View>;
  onEditNote: () => void;
}

/** What the technician records on site. Every change goes through the offline queue. */
export function SiteWork({ order, checklistRef, onEditNote }: SiteWorkProps) {
  const { t } = useTranslation();
  const notes = useNoteDraft(order.id) ?? order.notes;
  // A draft of readings exists only when the app was closed with their sheet open.
  const [isEditingReadings, setIsEditingReadings] = useState(() =>
    SITE_READING_CODES.some(code => getDraft(order.id)?.[code] !== undefined),
  );
  const hasReadings = order.readings.length > 0;
  return (
    <>
      <View ref={checklistRef} collapsable={false}>
        <ChecklistCard
          checklist={order.checklist}
          onAnswer={entry => enqueueOrderUpdate(order, { type: 'checklist', ...entry })}
        />
      </View>
      <Card>
        <SectionLabel>{t('orders.readings')}</SectionLabel>
        <ReadingTiles readings={order.readings} />
        <Button
          size="small"
          variant="outline"
          icon={hasReadings ? 'pen' : 'gauge-high'}
          label={t(hasReadings ? 'orders.editReadings' : 'orders.addReadings')}
          onPress={() => setIsEditingReadings(true)}
        />
      </Card>
      <Card>
        <SectionLabel>{t('orders.photos')}</SectionLabel>
        <PhotoPicker
          photoKeys={order.photoKeys}
          maxCount={MAX_PHOTO_COUNT}
          onAdd={keys =>
            keys.forEach(photoKey => enqueueOrderUpdate(order, { type: 'add_photo', photoKey }))
          }
          onRemove={photoKey => enqueueOrderUpdate(order, { type: 'remove_photo', photoKey })}
        />
      </Card>
      <NoteCard
        icon="pen"
        tone="success"
        title={t(notes ? 'orders.note' : 'orders.addNote')}
        text={notes}
        onPress={onEditNote}
      />
      <ReadingsSheet
        order={order}
        visible={isEditingReadings}
        onClose={() => setIsEditingReadings(false)}
      />
    </>
  );
}
