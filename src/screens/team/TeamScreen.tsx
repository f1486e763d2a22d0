import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { StackScreenProps } from '../../navigation/routes';
import { useAuthenticationStore } from '../../store/authentication';
import { sizes } from '../../theme/tokens';
import { CodeList } from './CodeList';
import { MemberList } from './MemberList';

const SECTIONS = ['staff', 'codes'] as const;

export function TeamScreen({ navigation, route }: StackScreenProps<'Team'>) {
  const { t } = useTranslation();
  const organizationName = useAuthenticationStore(state => state.user?.organizationName);
  const [section, setSection] = useState(route.params?.section ?? 'staff');
  return (
    <Screen
      title={t('team.title')}
      subtitle={organizationName}
      onBack={navigation.goBack}
      scroll={false}
    >
      <View style={styles.sections}>
        <SegmentedControl
          options={SECTIONS.map(value => ({ value, label: t(`team.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'staff' ? <MemberList onInvite={() => setSection('codes')} /> : <CodeList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: sizes.gutter, paddingBottom: sizes.cardGap },
});
