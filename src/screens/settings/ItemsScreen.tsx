import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { ItemRow } from '../../components/items/ItemRow';
import { AppText } from '../../components/ui/AppText';
import { BackButton } from '../../components/ui/BackButton';
import { Button } from '../../components/ui/Button';
import { layout } from '../../components/ui/layout';
import { Page } from '../../components/ui/Page';
import { PageTitle } from '../../components/ui/PageTitle';
import { RadioGroup } from '../../components/ui/RadioGroup';
import { Section } from '../../components/ui/Section';
import { activeItems } from '../../domain/items/itemRules';
import { addTitle, KIND_WORDS, moduleTitle } from '../../domain/items/itemWording';
import { kindColors } from '../../lib/theme';
import { useItemStore } from '../../store/itemStore';
import { ITEM_KINDS, SKILL_SECTIONS, type ItemKind } from '../../types/diary';

const KIND_OPTIONS = ITEM_KINDS.map((value) => ({ value, title: KIND_WORDS[value].title }));

export function ItemsScreen() {
  const navigation = useNavigation();
  const [kind, setKind] = useState<ItemKind>('emotion');
  const items = useItemStore((state) => state.items);
  const { startAdding, startRenaming, archive, unarchive, move } = useItemStore.getState();
  const active = activeItems(items, kind);
  const archived = items.filter((item) => item.kind === kind && item.archived);

  return (
    <Page
      top={<BackButton onPress={navigation.goBack} />}
      bottom={
        <Button
          look="primary"
          icon="plus"
          title={addTitle(kind)}
          onPress={() => startAdding(kind)}
        />
      }
    >
      <PageTitle title="Items" subtitle="What your card asks. Past cards never change." />
      <RadioGroup
        name="Kind of item"
        shape="chip"
        color={kindColors[kind]}
        options={KIND_OPTIONS}
        selected={kind}
        onSelect={setKind}
      />
      {active.length === 0 && <AppText color="secondary">Nothing here yet. Add one below.</AppText>}
      {SKILL_SECTIONS.map((skillModule) => {
        const group = active.filter((item) => item.skillModule === skillModule);
        return (
          group.length > 0 && (
            <Section
              key={String(skillModule)}
              title={kind === 'skill' ? moduleTitle(skillModule) : 'On your card'}
            >
              {group.map((item, index) => (
                <ItemRow
                  key={item.id}
                  label={item.label}
                  index={index}
                  count={group.length}
                  onRename={() => startRenaming(item)}
                  onArchive={() => archive(item)}
                  onMove={(direction) => move(item, direction)}
                />
              ))}
            </Section>
          )
        );
      })}
      {archived.length > 0 && (
        <Section title="Archived" hint="Off new cards, and still on the days they were recorded">
          {archived.map((item) => (
            <View key={item.id} style={layout.spread}>
              <AppText color="secondary">{item.label}</AppText>
              <Button
                look="link"
                title="Unarchive"
                spokenName={`Unarchive ${item.label}`}
                onPress={() => unarchive(item)}
              />
            </View>
          ))}
        </Section>
      )}
    </Page>
  );
}
