export { default as common } from './common.json';
export { default as figure } from './figure.json';
export { default as flashcard } from './flashcard.json';
export { default as question } from './question.json';
export { default as navigation } from './navigation.json';
export { default as phone } from './phone.json';
export { default as explanation } from './explanation.json';
export { default as report } from './report.json';
