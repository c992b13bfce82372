import sharp from 'sharp';

const HINGE_DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
  <linearGradient id="walnut"><stop stop-color="#6b4226"/><stop offset="1" stop-color="#96633a"/></linearGradient>
  <linearGradient id="brass"><stop stop-color="#b48a35"/><stop offset=".5" stop-color="#f3dc9a"/>
    <stop offset="1" stop-color="#c19638"/></linearGradient>
  <path fill="#23150b" d="M0 0h400v300H0z"/>
  <path fill="url(#walnut)" d="M0 0h186v300H0z"/>
  <path fill="url(#walnut)" d="M214 0h186v300H194z"/>
  <path fill="none" stroke="#3f2512" stroke-opacity=".35" d="M20 0q14 90 0 170t8 130M52 0q-12 110 4 190t-6 110
    M88 0q16 80 2 160t6 140M150 0q-10 120 2 200t-4 100M262 0q-18 100-6 180t-14 120M306 0q10 90-8 170t0 130
    M340 0q-16 120-2 190t-10 110M378 0q12 100-4 180t2 120"/>
  <g fill="url(#brass)" stroke="#7a5a1c">
    <rect x="134" y="84" width="54" height="132" rx="6"/>
    <rect x="204" y="86" width="54" height="132" rx="6" transform="rotate(4 204 150)"/>
    <rect x="185" y="76" width="22" height="148" rx="8"/>
    <path d="M185 113h22m-22 37h22m-22 37h22"/>
    <circle cx="158" cy="110" r="9"/><circle cx="158" cy="190" r="9"/><circle cx="231" cy="194" r="9"/>
    <circle cx="237" cy="114" r="6" fill="#23150b"/><circle cx="245" cy="107" r="10"/>
    <path stroke="#5a4113" stroke-width="2" d="m152 106 12 8m-10 82 8-12m62 10h14m1-82 12-10"/>
  </g>
</svg>`;

export function createHingePhoto(): Promise<Buffer> {
  return sharp(Buffer.from(HINGE_DRAWING)).jpeg({ quality: 88 }).toBuffer();
}

/** Returns the PDF operators for one line of ASCII text. The origin is the page's bottom left corner. */
export function drawPdfText(text: string, x: number, y: number, fontSize: number): string {
  return `0.12 0.15 0.22 rg BT /F1 ${fontSize} Tf ${x} ${y} Td (${text.replace(/[()\\]/g, '\\$&')}) Tj ET`;
}

/** Wraps drawing operators in a PDF with one A4 page of 595 × 842 points. */
export function createPdf(operators: string[]): Buffer {
  const content = operators.join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F1 4 0 R >> >> /Contents 5 0 R >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer, 'latin1');
}

export function createLobbyPlan(): Buffer {
  const tables = [420, 560].flatMap((y) => [110, 257, 404].map((x) => `0.48 0.31 0.17 rg ${x} ${y} 80 48 re f`));
  return createPdf([
    drawPdfText('Casa Verde Bath: lobby plan', 60, 760, 26),
    drawPdfText('Order 4821. Six low tables in walnut, 110 x 65 cm.', 60, 732, 14),
    '0.96 0.95 0.92 rg 3 w 60 240 475 450 re B',
    '0.8 0.84 0.77 rg 200 280 195 50 re f',
    ...tables,
    drawPdfText('Reception', 266, 300, 14),
    drawPdfText('Rear door', 450, 664, 14),
    drawPdfText('Please deliver before 11:00, at the rear door.', 60, 200, 14),
  ]);
}
