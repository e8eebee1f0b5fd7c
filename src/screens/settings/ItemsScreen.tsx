import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { ArchivedItems } from '../../components/items/ArchivedItems';
import { ItemGroup } from '../../components/items/ItemGroup';
import { AppText } from '../../components/ui/AppText';
import { BackButton } from '../../components/ui/BackButton';
import { Button } from '../../components/ui/Button';
import { layout } from '../../components/ui/layout';
import { Page } from '../../components/ui/Page';
import { PageTitle } from '../../components/ui/PageTitle';
import { RadioGroup } from '../../components/ui/RadioGroup';
import { Section } from '../../components/ui/Section';
import { activeItems } from '../../domain/items/itemRules';
import { addTitle, KIND_QUESTIONS, KIND_WORDS, moduleTitle } from '../../domain/items/itemWording';
import { kindColors } from '../../lib/theme';
import { useItemStore } from '../../store/itemStore';
import { dismissNotice } from '../../store/noticeStore';
import { ITEM_KINDS, SKILL_SECTIONS, type ItemKind } from '../../types/diary';

const KIND_OPTIONS = ITEM_KINDS.map((value) => ({ value, title: KIND_WORDS[value].title }));

/** A notice about an item means nothing on another screen. */
const dismissOnLeaving = () => dismissNotice;

export function ItemsScreen() {
  const navigation = useNavigation();
  const [kind, setKind] = useState<ItemKind>('emotion');
  const [isReordering, setIsReordering] = useState(false);
  const items = useItemStore((state) => state.items);
  const { startAdding, startRenaming, archive, unarchive, move } = useItemStore.getState();
  useFocusEffect(dismissOnLeaving);

  const active = activeItems(items, kind);
  const groups = SKILL_SECTIONS.map((skillModule) => ({
    title: kind === 'skill' ? moduleTitle(skillModule) : 'On your card',
    members: active.filter((item) => item.skillModule === skillModule),
  })).filter(({ members }) => members.length > 0);

  function chooseKind(chosen: ItemKind) {
    setKind(chosen);
    setIsReordering(false);
  }

  const top = (
    <>
      <BackButton onPress={navigation.goBack} />
      {active.length > 1 && (
        <Button
          look="link"
          title={isReordering ? 'Done' : 'Reorder'}
          onPress={() => setIsReordering(!isReordering)}
        />
      )}
    </>
  );
  const add = (
    <Button look="primary" icon="plus" title={addTitle(kind)} onPress={() => startAdding(kind)} />
  );

  return (
    <Page top={top} bottom={add}>
      <PageTitle title="Items" subtitle="What your card asks. Saved cards never change." />
      <View style={layout.stack}>
        <RadioGroup
          name="Kind of item"
          color={kindColors[kind]}
          options={KIND_OPTIONS}
          selected={kind}
          onSelect={chooseKind}
        />
        <AppText color="secondary">
          {KIND_QUESTIONS[kind]}
          {active.length === 0 && ' Your card has none yet. Add one below.'}
        </AppText>
      </View>
      {groups.map(({ title, members }) => (
        <Section key={title} title={title}>
          <ItemGroup
            items={members}
            isReordering={isReordering}
            onEditName={startRenaming}
            onArchive={archive}
            onMove={move}
          />
        </Section>
      ))}
      <ArchivedItems items={items.filter((item) => item.kind === kind)} onUnarchive={unarchive} />
    </Page>
  );
}
