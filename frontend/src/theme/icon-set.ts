import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../../assets/icons.json';
import font from '../../assets/icons.ttf';

/** The Ionicons that the app uses. To add one, write its name in the source and run `npm run icon-font`. */
export type IconName = keyof typeof glyphs;

export const IconSet = createIconSet<IconName, 'chairday-icons'>(glyphs, 'chairday-icons', font);
