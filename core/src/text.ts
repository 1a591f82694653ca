/** Lower case without accents, so that `isikli` matches `IŞIKLI` and `ILKBAYI` matches `İlkbayi`. */
export const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ı', 'i');
