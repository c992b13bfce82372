import { Link } from '@mantine/tiptap';
import { Blockquote } from '@tiptap/extension-blockquote';
import { ListItem } from '@tiptap/extension-list';
import { type Editor, type EditorOptions, useEditor } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import { useState } from 'react';
import type { TextBlock } from '../../../generated/index.ts';
import { convertBlocksToDocument, normalizeUrl } from './editor-document.ts';

// The schema has only what the stored format has, so pasted content is reduced before the author's eyes.
const EXTENSIONS = [
  StarterKit.configure({
    heading: { levels: [2, 3] },
    blockquote: false,
    code: false,
    codeBlock: false,
    horizontalRule: false,
    link: false,
    listItem: false,
    strike: false,
    underline: false,
  }),
  Blockquote.extend({ content: 'paragraph+' }),
  ListItem.extend({ content: 'paragraph' }),
  Link.configure({ defaultProtocol: 'https', isAllowedUri: (href) => normalizeUrl(href) !== undefined }),
];

export function useTextEditor(initialBlocks: TextBlock[], options: Partial<EditorOptions>): Editor {
  const [content] = useState(() => convertBlocksToDocument(initialBlocks));
  // The content security policy refuses an injected style element.
  return useEditor({
    ...options,
    content,
    extensions: EXTENSIONS,
    injectCSS: false,
    shouldRerenderOnTransaction: true,
  });
}
