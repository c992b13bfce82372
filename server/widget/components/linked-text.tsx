import { tokenize } from 'linkifyjs';
import type { VNode } from 'preact';

const ALLOWED_URL_PATTERN = /^(https?|mailto):/i;

export function LinkedText({ text }: { text: string }): VNode {
  return (
    <>
      {tokenize(text).map((token, index) =>
        token.isLink && ALLOWED_URL_PATTERN.test(token.toHref('https')) ? (
          <a key={index} href={token.toHref('https')} target="_blank" rel="noopener noreferrer">
            {token.toString()}
          </a>
        ) : (
          token.toString()
        ),
      )}
    </>
  );
}
