import { joiResolver } from '@hookform/resolvers/joi';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import uuid from 'react-native-uuid';
import { useNewsItem, useSaveNews, type NewsItem } from '../../api/news';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { QueryPlaceholder } from '../../components/QueryView';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { showToast } from '../../components/Toast';
import type { StackScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { createNewsSchema } from './newsForm';

export function NewsEditorScreen({ route }: StackScreenProps<'NewsEditor'>) {
  const newsId = route.params?.newsId;
  return newsId ? <PublishedItemEditor newsId={newsId} /> : <NewsForm />;
}

/** Keeps the form, and what was typed, when a colleague withdraws the item meanwhile. */
function PublishedItemEditor({ newsId }: { newsId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useNewsItem(newsId);
  if (query.data) return <NewsForm item={query.data} />;
  return (
    <Screen title={t('news.editor.edit.title')} onBack={navigation.goBack}>
      <QueryPlaceholder query={query} skeleton={<Skeleton height={360} />} />
    </Screen>
  );
}

function NewsForm({ item }: { item?: NewsItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mode = item ? 'edit' : 'create';
  // One id for every attempt, so that a retry after a lost response publishes once.
  const [id] = useState(() => item?.id ?? uuid.v4());
  const save = useSaveNews(id, item !== undefined);
  const { control, handleSubmit, formState } = useForm<Schemas['NewsContent']>({
    defaultValues: { title: item?.title ?? '', body: item?.body ?? '' },
    resolver: joiResolver(createNewsSchema(t)),
  });
  const { discardSheet, leaveScreen } = useDiscardGuard(formState.isDirty);

  const submit = handleSubmit(content =>
    save.mutate(content, {
      onSuccess: () => {
        showToast(t(`news.editor.${mode}.done`));
        leaveScreen(CommonActions.goBack());
      },
    }),
  );

  return (
    <Screen
      title={t(`news.editor.${mode}.title`)}
      onBack={navigation.goBack}
      footer={
        <>
          <RequestErrorNotice error={save.error} onRetry={submit} />
          <Button
            label={t(`news.editor.${mode}.submit`)}
            loading={save.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Notice tone="info" message={t(`news.editor.${mode}.effect`)} />
      <FormTextField control={control} name="title" label={t('news.editor.title')} />
      <FormTextField
        control={control}
        name="body"
        label={t('news.editor.body')}
        hint={t('news.editor.bodyHint')}
        multiline
        scrollEnabled={false}
        style={styles.body}
      />
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 320 } });
