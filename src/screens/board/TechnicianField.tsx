import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkloads } from '../../api/dispatch';
import { Banner } from '../../components/Banner';
import { Field } from '../../components/Field';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { SelectField } from '../../components/SelectField';
import { SelectionSheet } from '../../components/SelectionSheet';
import { Skeleton } from '../../components/Skeleton';
import { radii, sizes } from '../../theme/tokens';
import { listTechnicianOptions, sortByWorkload } from './orderForm';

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
        {!query.error && <Skeleton height={sizes.control} radius={radii.full} />}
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
  const selectedOption = options.find(option => option.value === value);
  const openSheet = () => setIsOpen(true);
  return (
    <>
      <SelectField
        label={label}
        value={selectedOption?.label}
        placeholder={t('board.form.chooseTechnician')}
        hint={selectedOption?.description}
        error={error}
        onPress={openSheet}
      />
      <SelectionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('board.form.chooseTechnician')}
        subtitle={t('board.form.lightestFirst')}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
