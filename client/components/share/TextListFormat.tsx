import { profileLink } from '@sparedex/domain/links';
import { textList } from '@sparedex/domain/share/textList';
import { formatCount } from '@sparedex/domain/wording';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useTrainer } from '@/context/account';
import { useServices } from '@/context/app';

import { Preview } from './Preview';
import { PrivateNotice } from './PrivateNotice';
import { useOwnListings } from './useOwnListings';
import { WholeListings } from './WholeListings';

export function TextListFormat(): ReactNode {
  const { trainerName, city } = useTrainer();
  const link = profileLink(useServices().links.siteUrl, trainerName);
  const { text, detailed, leftOut } = textList(useOwnListings(), city, link);
  const omitted = leftOut > 0 ? `, and leaves out ${formatCount(leftOut)}` : '';
  return (
    <WholeListings>
      <PrivateNotice />
      {!detailed && (
        <Notice message={`To fit, it gives names only${omitted}. It ends with your link, for the rest.`} />
      )}
      <Preview what="List" text={text} lines={14} />
    </WholeListings>
  );
}
