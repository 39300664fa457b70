import { type Colours, dayColours, nightColours } from './colours';

export interface Theme {
  readonly name: 'day' | 'night';
  readonly colours: Colours;
}

export const themes: Readonly<Record<Theme['name'], Theme>> = {
  day: { name: 'day', colours: dayColours },
  night: { name: 'night', colours: nightColours },
};
