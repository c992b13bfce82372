const LINK_PATTERN = /\/web\/shared\/documents\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})/;

/** Returns the id in the first document link that `text` contains. */
export function findLinkedDocumentId(text: string): string | undefined {
  return LINK_PATTERN.exec(text)?.[1];
}
