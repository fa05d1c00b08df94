import { PROJECT_ID, type Addresses } from './addresses';

const LINK_LABELS = {
  EMAIL_SIGNIN: 'Sign-in link',
  PASSWORD_RESET: 'Password reset link (put the new password in it)',
  VERIFY_EMAIL: 'Address verification link',
} as const;

export interface Mail {
  email: string;
  requestType: keyof typeof LINK_LABELS;
  oobLink: string;
}

/** The mail that the Auth emulator would have sent and whose links are unused, oldest first. */
export async function unusedMail({ authUrl }: Addresses): Promise<Mail[]> {
  const answer = await fetch(`${authUrl}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  return ((await answer.json()) as { oobCodes: Mail[] }).oobCodes;
}

export function printMailAsSent(addresses: Addresses): void {
  const printed = new Set<string>();
  async function printNew(): Promise<void> {
    for (const { email, requestType, oobLink } of await unusedMail(addresses)) {
      if (printed.has(oobLink)) continue;
      printed.add(oobLink);
      console.log(`\n${LINK_LABELS[requestType]} for ${email}:\n${oobLink}\n`);
    }
  }
  setInterval(() => void printNew().catch(() => undefined), 1000);
}
