import type { ResetCodeRequest } from '@furrowline/contracts';
import type { Mail } from './mailer';

type MailTemplate = (code: string, minutes: number) => Omit<Mail, 'to'>;

const TEMPLATES: Record<ResetCodeRequest['language'], MailTemplate> = {
  en: (code, minutes) => ({
    subject: 'Your Furrowline password reset code',
    text: `Enter this code in the Furrowline app within ${minutes} minutes:

${code}

Do not give it to anyone. If you did not ask for it, ignore this mail: your password has not changed.`,
  }),
  ja: (code, minutes) => ({
    subject: '【Furrowline】パスワード再設定の確認コード',
    text: `${minutes}分以内に、次の確認コードをFurrowlineアプリに入力してください。

${code}

このコードは誰にも教えないでください。お心当たりがない場合は、このメールを破棄してください。パスワードは変更されていません。`,
  }),
  ko: (code, minutes) => ({
    subject: '[Furrowline] 비밀번호 재설정 인증번호',
    text: `${minutes}분 안에 아래 인증번호를 Furrowline 앱에 입력하세요.

${code}

인증번호를 다른 사람에게 알려 주지 마세요. 요청하신 적이 없다면 이 메일은 무시하셔도 됩니다. 비밀번호는 변경되지 않았습니다.`,
  }),
};

export function composeResetMail(
  { email, language }: ResetCodeRequest,
  code: string,
  lifetimeMinutes: number,
): Mail {
  return { to: email, ...TEMPLATES[language](code, lifetimeMinutes) };
}
