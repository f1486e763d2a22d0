import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWorkloads } from '../../api/dispatch';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { OptionCard } from '../../components/OptionCard';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { SelectionSheet } from '../../components/SelectionSheet';
import { Skeleton } from '../../components/Skeleton';
import { spacing } from '../../theme/tokens';
import {
  listInlineOptions,
  listTechnicianOptions,
  MAX_INLINE_OPTION_COUNT,
  sortByWorkload,
} from './workloads';

interface TechnicianFieldProps {
  value: string;
  onChange: (technicianId: string) => void;
  error?: string;
}

export function TechnicianField({ value, onChange, error }: TechnicianFieldProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useWorkloads();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('board.form.technician');
  const refetchWorkloads = () => void query.refetch();

  if (!query.data) {
    return (
      <Field label={label} error={error}>
        <RequestErrorNotice error={query.error} onRetry={refetchWorkloads} />
        {!query.error && <Skeleton height={68} />}
      </Field>
    );
  }
  if (query.data.length === 0) {
    return (
      <Field label={label} error={error}>
        <Banner
          icon="user-plus"
          tone="warning"
          title={t('board.form.noTechnicians')}
          message={t('board.form.inviteTechnician')}
          onPress={() => navigation.navigate('Team', { section: 'codes' })}
        />
      </Field>
    );
  }

  const options = listTechnicianOptions(sortByWorkload(query.data));
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {listInlineOptions(options, value).map(option => (
          <OptionCard
            key={option.value}
            icon="helmet-safety"
            title={option.label}
            description={option.description}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {options.length > MAX_INLINE_OPTION_COUNT && (
        <Button
          size="small"
          variant="text"
          label={t('board.form.allTechnicians', { total: options.length })}
          onPress={() => setIsOpen(true)}
        />
      )}
      <SelectionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('board.form.chooseTechnician')}
        subtitle={t('board.form.lightestFirst')}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
