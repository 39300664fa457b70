export { ManifestLines } from './ui/ManifestLines';
