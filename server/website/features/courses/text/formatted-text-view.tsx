import { Fragment, type ReactElement, type ReactNode } from 'react';
import type { TextBlock, TextSpan } from '../../../generated/index.ts';
import classes from './article.module.css';

const ELEMENTS_BY_BLOCK_TYPE = {
  paragraph: { Block: Fragment, Line: 'p' },
  heading: { Block: Fragment, Line: 'h2' },
  subheading: { Block: Fragment, Line: 'h3' },
  quote: { Block: 'blockquote', Line: 'p' },
  bullet_list: { Block: 'ul', Line: 'li' },
  numbered_list: { Block: 'ol', Line: 'li' },
} as const;

function Span({ text, isBold, isItalic, url }: TextSpan): ReactNode {
  let content: ReactNode = text;
  if (isBold) content = <strong>{content}</strong>;
  if (isItalic) content = <em>{content}</em>;
  if (!url) return content;
  return (
    <a href={url} target="_blank" rel="noreferrer">
      {content}
    </a>
  );
}

export function FormattedTextView({ blocks }: { blocks: TextBlock[] }): ReactElement {
  return (
    <div className={classes.article}>
      {blocks.map(({ type, lines }, blockIndex) => {
        const { Block, Line } = ELEMENTS_BY_BLOCK_TYPE[type];
        return (
          <Block key={blockIndex}>
            {lines.map((spans, lineIndex) => (
              <Line key={lineIndex} dir="auto">
                {spans.map((span, spanIndex) => (
                  <Span key={spanIndex} {...span} />
                ))}
              </Line>
            ))}
          </Block>
        );
      })}
    </div>
  );
}
