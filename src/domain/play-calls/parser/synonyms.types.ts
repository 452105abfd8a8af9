type PhrasesById = Record<string, string[]>;

/** The three groups set no flag, `isAssumed` and `needsContext` on their lexicon entries. */
export type SynonymTable = { exact: PhrasesById; assumed?: PhrasesById; contextual?: PhrasesById };
