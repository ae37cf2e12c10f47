import { useTranslate } from 'react-admin';

/** Words for a dotted path such as `options.2.whyWrong`. */
export function useFieldName(): (field: string) => string {
  const t = useTranslate();
  return field => {
    const [name, position, part] = field.split('.');
    const lettered = part && (name === 'options' || name === 'domains');
    const letter = String.fromCharCode('A'.charCodeAt(0) + Number(position));
    return t(lettered ? `rows.${name}.${part}` : `fields.${name}`, { letter, _: field });
  };
}
