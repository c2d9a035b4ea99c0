import type { Coordinate } from '../model/fields';
import type { RouteLine } from './RouteLine';

/** Two leads this close along the line are the same one. */
const SAME_LEAD_M = 60;

/** A part of the line that a car has kept close to, without a break. */
export interface Lead {
  along: number;
  /** How far the car has come along the line meanwhile. */
  followedM: number;
  /** How far it has moved meanwhile, in any direction. */
  movedM: number;
}

/** Finds the parts of a line that a car may be following, when nobody knows where it joined. */
export class Leads {
  /** The oldest first. */
  all: Lead[] = [];

  constructor(
    private readonly line: RouteLine,
    private readonly radiusM: number,
  ) {}

  get longestM(): number {
    return Math.max(0, ...this.all.map((lead) => lead.followedM));
  }

  add(position: Coordinate, movedM: number): void {
    this.advance(position, movedM);
    for (const { along } of this.line.spotsNear(position, this.radiusM)) {
      if (this.all.every((lead) => Math.abs(lead.along - along) > SAME_LEAD_M))
        this.all.push({ along, followedM: 0, movedM: 0 });
    }
  }

  /** Follows the leads that there are, without searching for new ones. */
  advance(position: Coordinate, movedM: number): void {
    const kept: Lead[] = [];
    for (const lead of this.all) {
      const spot = this.line.spotAhead(lead.along, position, movedM, this.radiusM);
      // A street that is driven both ways starts a second lead, which later meets the older one.
      if (!spot || kept.some(({ along }) => along === spot.along)) continue;
      const followedM = lead.followedM + spot.along - lead.along;
      kept.push({ along: spot.along, followedM, movedM: lead.movedM + movedM });
    }
    this.all = kept;
  }

  clear(): void {
    this.all = [];
  }
}
