import type { SupportItem } from '@furrowline/contracts';

const TOPICS = [
  {
    kind: 'manual',
    slug: 'quick-start',
    titles: {
      en: 'Quick start guide',
      ja: 'かんたんスタートガイド（英語版）',
      ko: '빠른 시작 안내서 (영문)',
    },
  },
  {
    kind: 'video',
    slug: 'calibration',
    titles: {
      en: 'Calibrating a tractor',
      ja: 'トラクターの校正のしかた',
      ko: '트랙터 보정 방법',
    },
  },
  {
    kind: 'video',
    slug: 'headlands',
    titles: {
      en: 'Headland turns in a small paddy',
      ja: '小さな水田での枕地旋回',
      ko: '작은 논에서 새머리 선회하기',
    },
  },
] as const;

/** `appUrl` serves the manuals. The video addresses are examples. */
export function createDemoSupportItems(appUrl: string): SupportItem[] {
  return TOPICS.flatMap(({ kind, slug, titles }) =>
    Object.entries(titles).map(([language, title]) => ({
      id: `demo-${slug}-${language}`,
      kind,
      title,
      language,
      url:
        kind === 'manual'
          ? `${appUrl}/dev-api/manuals/${slug}-${language}.pdf`
          : `https://example.com/videos/${slug}-${language}`,
    })),
  );
}
