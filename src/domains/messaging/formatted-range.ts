import type { TextRange } from '@/components/display/text-segments';

export interface FormattedRange extends TextRange {
  format: 'link' | 'bold' | 'italic' | 'strikethrough' | 'mention' | 'highlight';
  url?: string;
}
