export { FileTooLarge } from './requests';
export { pickFile, printPage, saveTextFile } from './transfer';
