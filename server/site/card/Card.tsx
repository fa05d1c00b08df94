import { mdiCityVariant } from '@mdi/js';
import { CARD_SIZE } from '@sparedex/domain/links';
import { PALETTE, TONES } from '@sparedex/domain/look';
import type { Trainer } from '@sparedex/domain/profile/types';
import { COUNTS, initialOf, trainerCaption } from '@sparedex/domain/showcase/describe';
import type { Counts, Listing } from '@sparedex/domain/showcase/types';
import { formatCount } from '@sparedex/domain/wording';
import type { VNode } from 'preact';

import { MARK_URI } from '../art';
import { drawable } from './font';
import { Glyph } from './Glyph';
import { Panel } from './Panel';
import { CENTERED, COLUMN, ONE_LINE, ROW } from './styles';

interface Props {
  trainer: Trainer;
  counts: Counts;
  offers: Listing[];
  wishes: Listing[];
}

const NAME_WIDTH = 590;

/** The largest size at which the name fits, taking M and W as 1.1 em wide and the rest as 0.8. */
function nameSize(name: string): number {
  const ems = 0.8 * name.length + 0.3 * name.replace(/[^mw]/gi, '').length;
  return Math.min(52, Math.floor(NAME_WIDTH / ems));
}

function Who({ trainer }: Pick<Props, 'trainer'>): VNode {
  const { hue, pale } = TONES.brand;
  const avatar = {
    width: 96,
    height: 96,
    borderRadius: 48,
    border: `2px solid ${hue}80`,
    background: `${hue}21`,
  };
  return (
    <div style={{ ...ROW, gap: 20, fontWeight: 700 }}>
      <div style={{ ...CENTERED, ...avatar, color: pale, fontSize: 42 }}>
        {initialOf(trainer.trainerName)}
      </div>
      <div style={{ ...COLUMN, width: NAME_WIDTH }}>
        <div style={{ whiteSpace: 'nowrap', fontSize: nameSize(trainer.trainerName), lineHeight: 1.2 }}>
          {trainer.trainerName}
        </div>
        <div style={{ ...ROW, gap: 8 }}>
          <Glyph path={mdiCityVariant} size={26} color={PALETTE.muted} />
          <div style={{ ...ONE_LINE, color: PALETTE.body, fontSize: 26, fontWeight: 500 }}>
            {drawable(trainerCaption(trainer))}
          </div>
        </div>
      </div>
    </div>
  );
}

function Figures({ counts }: Pick<Props, 'counts'>): VNode {
  const well = { ...COLUMN, alignItems: 'center', width: 128, padding: '12px 0 6px', borderRadius: 22 };
  return (
    <div style={{ ...ROW, gap: 10 }}>
      {COUNTS.map(({ key, label, tone }) => (
        <div
          key={key}
          style={{ ...well, border: `2px solid ${TONES[tone].hue}80`, background: PALETTE.well }}
        >
          <div style={{ color: TONES[tone].pale, fontSize: 16, letterSpacing: 1 }}>{label.toUpperCase()}</div>
          <div style={{ fontSize: 32, fontWeight: 700 }}>{formatCount(counts[key])}</div>
        </div>
      ))}
    </div>
  );
}

/** The picture that stands for a profile in a chat. It holds no free text: notes stay on the page. */
export function Card({ trainer, counts, offers, wishes }: Props): VNode {
  const frame = { ...COLUMN, ...CARD_SIZE, padding: '34px 40px 18px', fontWeight: 500 };
  return (
    <div style={{ ...frame, background: PALETTE.page, color: PALETTE.title }}>
      <div style={{ ...ROW, justifyContent: 'space-between', height: 104 }}>
        <Who trainer={trainer} />
        <Figures counts={counts} />
      </div>
      <div style={{ display: 'flex', flexGrow: 1, gap: 16, margin: '22px 0 14px' }}>
        <Panel list="entries" listings={offers} total={counts.forTrade} />
        <Panel list="wishlist" listings={wishes} total={counts.wanted} />
      </div>
      <div style={{ ...ROW, gap: 8 }}>
        <img src={MARK_URI} width={44} height={44} />
        <div style={{ fontSize: 26, fontWeight: 700 }}>Sparedex</div>
        <div style={{ marginLeft: 'auto', color: PALETTE.muted, fontSize: 18 }}>An independent fan tool</div>
      </div>
    </div>
  );
}
