import Feather from '@expo/vector-icons/Feather';

import { fonts } from './theme';

export const FONT_ASSETS = {
  ...Feather.font,
  [fonts.mono]: require('./generated/mono-regular.ttf'),
  [fonts.monoBold]: require('./generated/mono-bold.ttf'),
};
