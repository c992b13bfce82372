import type { MemberKey, TeamName } from '../members.data.ts';
import { createFinishChart, createShowroomLayout } from './drawings.ts';
import { createGuidePdf } from './guide-pdf.ts';
import * as guides from './guides.data.ts';
import { createSpreadsheet, createWordDocument } from './office-files.ts';

export interface SampleDocument {
  path: string;
  ageDays: number;
  content: Buffer;
  teamNames?: TeamName[];
  /** Elena has sent the document to this member's chat. */
  recipientKey?: MemberKey;
}

const DELIVERY_ZONES = [
  ['Zone', 'Towns', 'Days', 'Charge (£)'],
  ['A', 'Bristol, Bath', 'Monday to Saturday', 0],
  ['B', 'Wells, Frome, Stroud', 'Tuesday, Friday', 45],
  ['C', 'Cardiff, Swindon, Taunton', 'Wednesday', 75],
  ['D', 'London, Oxford, Exeter', 'Thursday', 120],
];

const CUTTING_LIST = [
  ['Part', 'Quantity', 'Length (mm)', 'Width (mm)', 'Thickness (mm)'],
  ['Top board', 5, 1800, 180, 32],
  ['Leg', 4, 718, 70, 70],
  ['Long rail', 2, 1540, 90, 25],
  ['End rail', 2, 680, 90, 25],
  ['Corner brace', 4, 160, 70, 25],
];

const QUOTE_PARAGRAPHS = [
  'Dear [name],',
  'Thank you for visiting us. Here is our quote for [piece], made in [wood] at [length × width × height].',
  'The price is £[amount], with VAT and delivery to [town]. It holds for 30 days.',
  'We start work when we receive a 30% deposit, and deliver six to eight weeks later.',
  'With best wishes, [your name]',
];

/** A parent precedes its children. */
export const SAMPLE_DIRECTORY_PATHS = [
  '/Delivery',
  '/People',
  '/Sales',
  '/Sales/Catalogues',
  '/Sales/Contracts',
  '/Workshop',
];

export const SAMPLE_DOCUMENTS: SampleDocument[] = [
  { path: '/Sales/Price list.pdf', ageDays: 8, content: createGuidePdf(guides.PRICE_LIST) },
  { path: '/Sales/Delivery zones.xlsx', ageDays: 22, content: await createSpreadsheet(DELIVERY_ZONES) },
  { path: '/Sales/Showroom layout.png', ageDays: 38, content: await createShowroomLayout() },
  { path: '/Staff handbook.pdf', ageDays: 64, content: createGuidePdf(guides.STAFF_HANDBOOK) },
  { path: '/Sales/Care guide.pdf', ageDays: 50, content: createGuidePdf(guides.CARE_GUIDE) },
  {
    path: '/Sales/Quote template.docx',
    ageDays: 67,
    content: await createWordDocument('Your quote from Alder & Oak', QUOTE_PARAGRAPHS),
    teamNames: ['Sales', 'Showroom'],
  },
  { path: '/Sales/Catalogues/Wood finishes.png', ageDays: 15, content: await createFinishChart() },
  {
    path: '/Sales/Contracts/Trade terms.pdf',
    ageDays: 3,
    content: createGuidePdf(guides.TRADE_TERMS),
    teamNames: ['Sales'],
    recipientKey: 'jonas',
  },
  {
    path: '/Workshop/Machine safety.pdf',
    ageDays: 90,
    content: createGuidePdf(guides.MACHINE_SAFETY),
    recipientKey: 'jonas',
  },
  {
    path: '/Workshop/Avon table cutting list.xlsx',
    ageDays: 2,
    content: await createSpreadsheet(CUTTING_LIST),
    teamNames: ['Workshop'],
  },
  { path: '/Delivery/Delivery checklist.pdf', ageDays: 29, content: createGuidePdf(guides.DELIVERY_CHECKLIST) },
  { path: '/People/Expenses policy.pdf', ageDays: 120, content: createGuidePdf(guides.EXPENSES_POLICY) },
];
