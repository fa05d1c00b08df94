import path from 'node:path';

import { PALETTE, TONES } from '@sparedex/domain/look';
import type { Config } from 'tailwindcss';

const tones = Object.entries(TONES).map(([name, { hue, pale }]) => [name, { DEFAULT: hue, pale }]);

const config: Config = {
  content: ['app', 'components'].map((folder) => path.join(__dirname, folder, '**/*.{ts,tsx}')),
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's types declare no module
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: { ...PALETTE, ...Object.fromEntries(tones) },
      fontFamily: { display: ['Poppins_700Bold'], figure: ['Poppins_600SemiBold'] },
      maxWidth: { page: '640px' },
    },
  },
};

export default config;
