import mapValues from 'lodash/mapValues';

export interface Message {
  id: string;
  defaultMessage: string;
}

/** Builds react-intl descriptors, with ids `<namespace>.<key>`, from ICU strings. */
export const createMessages = <Key extends string>(
  namespace: string,
  texts: Record<Key, string>,
): Record<Key, Message> =>
  mapValues(texts, (defaultMessage: string, key: string) => ({
    id: `${namespace}.${key}`,
    defaultMessage,
  }));
