import { findDecidingSigner } from '@/core/verdict/rank-verdicts';
import type { Signer } from '@/core/verdict/schema';

export type SignerSection = 'all' | 'attention' | 'others';

export interface SignerItem {
  signer: Signer;
  /** 0 for a signer, 1 for a countersigner, 2 for a countersigner's countersigner. */
  depth: number;
  /** The section that starts at this item. */
  section: SignerSection | null;
  /** Whether this is the signer, among several, that keeps the document from being valid. */
  isDeciding: boolean;
}

/** A signer and its countersigners, which stay together. */
type SignerGroup = SignerItem[];

/** Keeps the file's order, except that groups that need attention lead, the deciding one first. */
export function createSignerItems(signers: readonly Signer[]): SignerItem[] {
  const decidingSigner = signers.length > 1 ? findDecidingSigner(signers) : null;

  function createGroup(signer: Signer, depth: number): SignerGroup {
    const isDeciding = signer === decidingSigner && signer.verdict !== 'valid';
    const countersigners = signers.filter(({ parentId }) => parentId === signer.id);
    return [
      { signer, depth, section: null, isDeciding },
      ...countersigners.flatMap((countersigner) => createGroup(countersigner, depth + 1)),
    ];
  }

  const groups = signers.filter(({ parentId }) => !parentId).map((root) => createGroup(root, 0));
  if (signers.length === 1) return groups.flat();
  if (!groups.some(needsAttention)) return createSection('all', groups);
  return [
    ...createSection('attention', [
      ...groups.filter(decidesVerdict),
      ...groups.filter((group) => needsAttention(group) && !decidesVerdict(group)),
    ]),
    ...createSection(
      'others',
      groups.filter((group) => !needsAttention(group)),
    ),
  ];
}

function needsAttention(group: SignerGroup): boolean {
  return group.some(({ signer }) => signer.verdict !== 'valid');
}

function decidesVerdict(group: SignerGroup): boolean {
  return group.some(({ isDeciding }) => isDeciding);
}

function createSection(section: SignerSection, groups: SignerGroup[]): SignerItem[] {
  return groups.flat().map((item, index) => (index === 0 ? { ...item, section } : item));
}
