import { WORDING } from '@sparedex/domain/wording';
import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/settings/RowGroup';
import { MenuRow, type MenuItem } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showError } from '@/components/ui/toast';

const CREDITS: Record<string, (Omit<MenuItem, 'onPress'> & { url: string })[]> = {
  Data: [
    {
      icon: 'city-variant-outline',
      label: 'Cities and regions',
      detail: 'GeoNames, filtered and merged · CC BY 4.0',
      url: 'https://www.geonames.org',
    },
    {
      icon: 'earth',
      label: 'Country names',
      detail: 'Unicode CLDR · Unicode License',
      url: 'https://cldr.unicode.org',
    },
    {
      icon: 'paw',
      label: 'Species, stats and moves',
      detail: "pogo-masterfile-types, by Hazel's Lab · MIT",
      url: 'https://github.com/Hazels-Lab/pogo-masterfile',
    },
    {
      icon: 'translate',
      label: 'Species names',
      detail: 'pokemon, by Sindre Sorhus · MIT',
      url: 'https://github.com/sindresorhus/pokemon',
    },
  ],
  Design: [
    {
      icon: 'shape-outline',
      label: 'Icons and emblems',
      detail: 'Material Design Icons, by Pictogrammers · Apache 2.0',
      url: 'https://pictogrammers.com/library/mdi/',
    },
    {
      icon: 'format-font',
      label: 'Typeface',
      detail: 'Poppins · SIL Open Font License 1.1',
      url: 'https://github.com/itfoundry/Poppins',
    },
  ],
};

export function CreditsScreen(): ReactNode {
  return (
    <Screen title="Credits" subtitle="The open work that Sparedex is built on">
      {Object.entries(CREDITS).map(([group, credits]) => (
        <RowGroup key={group} label={group}>
          {credits.map(({ url, ...row }) => (
            <MenuRow key={url} {...row} onPress={() => Linking.openURL(url).catch(showError)} />
          ))}
        </RowGroup>
      ))}
      <Text variant="caption" className="px-1">
        {WORDING.disclaimer} Sparedex uses none of their artwork.
      </Text>
    </Screen>
  );
}
