import { PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib';

const MARGIN = 40;
const NAVY = rgb(0.06, 0.2, 0.38);
const INDIGO = rgb(0.31, 0.27, 0.9);
const AMBER = rgb(0.96, 0.62, 0.04);

const PAGES = [
  {
    title: 'Set up the machine',
    steps: [
      'Switch the terminal on, in the open.',
      'In Machines, tap Add machine and pick the terminal.',
      'Enter the implement width and the antenna offsets.',
      'Calibrate: drive 50 m straight, turn round and drive back.',
    ],
    routeSvgPath: 'M40 80H270a25 25 0 0 1 0 50H40',
  },
  {
    title: 'Work a field',
    steps: [
      'In Fields, draw or drive the boundary.',
      'Add a path and check its preview.',
      'In Drive, line up with the first pass and tap Start.',
      'Stay in the seat. Turn the wheel to take over at any time.',
    ],
    routeSvgPath: `M45 160${'V50a25 25 0 0 1 50 0V160a25 25 0 0 0 50 0'.repeat(
      2,
    )}V50a25 25 0 0 1 50 0V160`,
  },
];

/** Draws a two-page quick start guide. It is in English, as the standard PDF fonts have only Latin glyphs. */
export async function createDemoManual(): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  document.setTitle('Furrowline quick start');
  const boldFont = await document.embedFont(StandardFonts.HelveticaBold);
  for (const { title, steps, routeSvgPath } of PAGES) {
    const page = document.addPage(PageSizes.A5);
    const text = { x: MARGIN, color: NAVY, size: 12, lineHeight: 26 };
    page.drawText('Furrowline quick start', { ...text, y: 545, color: INDIGO });
    page.drawText(title, { ...text, y: 510, size: 24, font: boldFont });
    page.drawText(
      steps.map((step, index) => `${index + 1}.  ${step}`).join('\n'),
      { ...text, y: 465 },
    );
    const figure = { x: MARGIN, y: 340, borderWidth: 3 };
    page.drawSvgPath('M0 0H340V210H0Z', { ...figure, borderColor: AMBER });
    page.drawSvgPath(routeSvgPath, { ...figure, borderColor: INDIGO });
  }
  return document.save();
}
