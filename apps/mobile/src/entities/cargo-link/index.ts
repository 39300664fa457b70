export { type CargoLink, NO_CARGO } from './cargo-link';
export { CargoLinkField, describeCargo } from './CargoLinkField';
