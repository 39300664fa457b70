export { CardList } from './CardList';
export { QuayFrame } from './QuayFrame';
