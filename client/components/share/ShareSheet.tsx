import { profileLink } from '@sparedex/domain/links';
import { PALETTE, TONES } from '@sparedex/domain/look';
import { useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTrainer } from '@/context/account';
import { useServices } from '@/context/app';

import { copyText, shareText } from './actions';
import { GameSearchFormat } from './GameSearchFormat';
import { ImageFormat } from './ImageFormat';
import { PrivateNotice } from './PrivateNotice';
import { TextListFormat } from './TextListFormat';

interface Format {
  icon: IconName;
  title: string;
  subtitle: string;
  Content: ComponentType;
}

const FORMATS: Format[] = [
  { icon: 'image', title: 'Image', subtitle: 'Chats show it under your link too', Content: ImageFormat },
  {
    icon: 'format-list-bulleted',
    title: 'Text list',
    subtitle: 'Fits one Discord message',
    Content: TextListFormat,
  },
  {
    icon: 'text-search',
    title: 'Game search',
    subtitle: "For the game's search box",
    Content: GameSearchFormat,
  },
];

function FormatButton({ format, onPress }: { format: Format; onPress: () => void }): ReactNode {
  return (
    <Touchable
      label={format.title}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-1 rounded-2xl border border-raised bg-field px-1 py-2.5"
    >
      <Icon name={format.icon} size={22} color={TONES.brand.hue} />
      <Text variant="caption" tone="neutral" className="text-center font-semibold">
        {format.title}
      </Text>
    </Touchable>
  );
}

interface Props {
  visible: boolean;
  onClose: () => void;
  onOpenSettings: () => void;
}

export function ShareSheet({ visible, onClose, onOpenSettings }: Props): ReactNode {
  const { trainerName, isPublic } = useTrainer();
  const { siteUrl, appLinkBase } = useServices().links;
  const link = profileLink(siteUrl, trainerName);
  const [chosen, setChosen] = useState<Format | null>(null);

  // A format takes the sheet over, and closing it leads back to the link.
  if (chosen) {
    return (
      <Sheet
        visible={visible}
        title={chosen.title}
        subtitle={chosen.subtitle}
        onClose={() => setChosen(null)}
      >
        <chosen.Content />
      </Sheet>
    );
  }
  return (
    <Sheet
      visible={visible}
      title="Share your profile"
      subtitle={isPublic ? 'Opens in any browser, with no account' : undefined}
      onClose={onClose}
    >
      <PrivateNotice onOpenSettings={onOpenSettings} />
      <View
        accessible
        role="img"
        aria-label="QR code of your link"
        className="self-center rounded-2xl bg-title p-4"
      >
        <QRCode value={link} size={176} color={PALETTE.page} backgroundColor={PALETTE.title} />
      </View>
      <Touchable
        label="Copy link"
        onPress={() => copyText('Link', link)}
        className="flex-row items-center gap-3 rounded-2xl border border-edge bg-field px-3.5 py-2"
      >
        <Text tone="neutral" className="flex-1">
          {link.replace(/^https:\/\//, '')}
        </Text>
        <Icon name="content-copy" size={18} color={TONES.brand.hue} />
      </Touchable>
      <View className="flex-row gap-2">
        {FORMATS.map((format) => (
          <FormatButton key={format.title} format={format} onPress={() => setChosen(format)} />
        ))}
      </View>
      <ButtonRow>
        <Button
          kind="secondary"
          label="Copy app link"
          className="grow"
          onPress={() => copyText('App link', profileLink(appLinkBase, trainerName))}
        />
        <Button
          icon="share-variant"
          label="Share link"
          className="grow-[4]"
          onPress={() => shareText('Link', link)}
        />
      </ButtonRow>
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon name="shield-check" size={15} color={TONES.tradeable.hue} />
        <Text variant="caption" className="shrink">
          People see your city, never where you are.
        </Text>
      </View>
    </Sheet>
  );
}
