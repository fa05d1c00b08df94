import type { ViewStyle } from 'react-native';

/** How anything shows that it is on: its hue as a 13% fill and a 50% border. */
export function tint(hue: string): ViewStyle {
  return { backgroundColor: `${hue}21`, borderColor: `${hue}80` };
}
