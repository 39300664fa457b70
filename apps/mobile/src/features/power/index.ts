export { powerFacts } from './model/power-words';
export { useBackgroundSend } from './model/use-background-send';
