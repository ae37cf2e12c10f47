import type { ItemRef } from '../wire/fields';

export const questionRef = ({ id }: { id: string }): ItemRef => ({ type: 'question', id });
export const cardRef = ({ id }: { id: string }): ItemRef => ({ type: 'card', id });
