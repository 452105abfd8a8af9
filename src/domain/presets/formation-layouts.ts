import type { SkillLetter } from "@/src/domain/presets/personnels";
import type { Direction } from "@/src/types/document.types";

type Coordinates = [x: number, y: number];

export type FormationLayout = {
  id: string;
  name: string;
  /** "left" where the call names the receivers' side, away from the tight end. */
  listedDirection?: Direction;
  positions: { Q: Coordinates } & Partial<Record<SkillLetter, Coordinates>>;
};

/** Layouts by personnel id. Each has its run strength on the right. */
export const FORMATION_LAYOUTS: Record<string, FormationLayout[]> = {
  "personnel-00": [
    {
      id: "empty",
      name: "Empty",
      positions: {
        Q: [0, -5],
        X: [-18, -1],
        F: [-12, -2.5],
        Y: [9, -2.5],
        H: [14, -2.5],
        Z: [19, -1],
      },
    },
    {
      id: "quads",
      name: "Quads",
      positions: {
        Q: [0, -5],
        X: [-18, -1],
        F: [9, -2.5],
        Y: [13, -2.5],
        H: [17, -2.5],
        Z: [21, -1],
      },
    },
  ],
  "personnel-10": [
    {
      id: "doubles",
      name: "Doubles",
      positions: {
        Q: [0, -5],
        R: [-2, -5],
        X: [-18, -1],
        H: [-12, -2.5],
        Y: [12, -2.5],
        Z: [18, -1],
      },
    },
    {
      id: "trips",
      name: "Trips",
      positions: {
        Q: [0, -5],
        R: [-2, -5],
        X: [-18, -1],
        Y: [9, -2.5],
        H: [14, -2.5],
        Z: [19, -1],
      },
    },
    {
      id: "stacks",
      name: "Stacks",
      positions: { Q: [0, -5], R: [-2, -5], X: [-14, -1], H: [-14, -3], Y: [14, -3], Z: [14, -1] },
    },
    {
      id: "pistol",
      name: "Pistol",
      positions: {
        Q: [0, -4.5],
        R: [0, -7.5],
        X: [-18, -1],
        H: [-12, -2.5],
        Y: [12, -2.5],
        Z: [18, -1],
      },
    },
  ],
  "personnel-11": [
    {
      id: "singleback",
      name: "Singleback",
      positions: {
        Q: [0, -2.5],
        R: [0, -7],
        X: [-18, -1],
        H: [-12, -2.5],
        Y: [6, -1],
        Z: [18, -2.5],
      },
    },
    {
      id: "gun-deuce",
      name: "Gun Deuce",
      positions: {
        Q: [0, -5],
        R: [-2, -5],
        X: [-18, -1],
        H: [-12, -2.5],
        Y: [6, -1],
        Z: [18, -2.5],
      },
    },
    {
      id: "trey",
      name: "Trey",
      positions: {
        Q: [0, -5],
        R: [-2, -5],
        X: [-18, -1],
        Y: [6, -1],
        H: [13, -2.5],
        Z: [19, -2.5],
      },
    },
    {
      id: "bunch",
      name: "Bunch",
      positions: {
        Q: [0, -5],
        R: [-2, -5],
        X: [-16, -1],
        H: [9, -2.5],
        Y: [10.5, -1],
        Z: [12, -2.5],
      },
    },
    {
      id: "y-off",
      name: "Y Off",
      positions: {
        Q: [0, -5],
        R: [-2, -5],
        X: [-18, -1],
        Y: [5.5, -2.5],
        H: [13, -2.5],
        Z: [19, -1],
      },
    },
    {
      id: "nub-trips",
      name: "Nub Trips",
      listedDirection: "left",
      positions: {
        Q: [0, -5],
        R: [2, -5],
        X: [-19, -1],
        Z: [-14, -2.5],
        H: [-9, -2.5],
        Y: [6, -1],
      },
    },
    {
      id: "empty-trey",
      name: "Empty Trey",
      positions: {
        Q: [0, -5],
        X: [-18, -1],
        R: [-12, -2.5],
        Y: [6, -1],
        H: [13, -2.5],
        Z: [19, -2.5],
      },
    },
  ],
  "personnel-12": [
    {
      id: "ace",
      name: "Ace",
      positions: {
        Q: [0, -2.5],
        R: [0, -7],
        X: [-18, -2.5],
        U: [-6, -1],
        Y: [6, -1],
        Z: [18, -2.5],
      },
    },
    {
      id: "ace-wing",
      name: "Ace Wing",
      positions: {
        Q: [0, -2.5],
        R: [0, -7],
        X: [-18, -1],
        Y: [6, -1],
        U: [7.5, -2.5],
        Z: [18, -2.5],
      },
    },
    {
      id: "ace-trips",
      name: "Ace Trips",
      positions: {
        Q: [0, -2.5],
        R: [0, -7],
        U: [-6, -1],
        Y: [6, -1],
        X: [13, -2.5],
        Z: [19, -2.5],
      },
    },
    {
      id: "pistol-wing",
      name: "Pistol Wing",
      positions: {
        Q: [0, -4.5],
        R: [0, -7.5],
        X: [-18, -1],
        Z: [-12, -2.5],
        Y: [6, -1],
        U: [7.5, -2.5],
      },
    },
  ],
  "personnel-20": [
    {
      id: "gun-split",
      name: "Gun Split",
      positions: { Q: [0, -5], R: [-2, -5], F: [2, -5], X: [-18, -1], H: [12, -2.5], Z: [18, -1] },
    },
    {
      id: "i-slot",
      name: "I Slot",
      positions: {
        Q: [0, -2.5],
        F: [0, -4.5],
        R: [0, -7],
        X: [-18, -1],
        H: [12, -2.5],
        Z: [18, -1],
      },
    },
  ],
  "personnel-21": [
    {
      id: "i-pro",
      name: "I Pro",
      positions: {
        Q: [0, -2.5],
        F: [0, -4.5],
        R: [0, -7],
        X: [-18, -1],
        Y: [6, -1],
        Z: [18, -2.5],
      },
    },
    {
      id: "i-twins",
      name: "I Twins",
      listedDirection: "left",
      positions: {
        Q: [0, -2.5],
        F: [0, -4.5],
        R: [0, -7],
        X: [-18, -1],
        Z: [-12, -2.5],
        Y: [6, -1],
      },
    },
    {
      id: "strong-i",
      name: "Strong I",
      positions: {
        Q: [0, -2.5],
        F: [3, -4.5],
        R: [0, -7],
        X: [-18, -1],
        Y: [6, -1],
        Z: [18, -2.5],
      },
    },
    {
      id: "weak-i",
      name: "Weak I",
      positions: {
        Q: [0, -2.5],
        F: [-3, -4.5],
        R: [0, -7],
        X: [-18, -1],
        Y: [6, -1],
        Z: [18, -2.5],
      },
    },
    {
      id: "split-backs",
      name: "Split Backs",
      positions: {
        Q: [0, -2.5],
        R: [-2.5, -5],
        F: [2.5, -5],
        X: [-18, -1],
        Y: [6, -1],
        Z: [18, -2.5],
      },
    },
  ],
  "personnel-22": [
    {
      id: "i-tight",
      name: "I Tight",
      positions: { Q: [0, -2.5], F: [0, -4.5], R: [0, -7], U: [-6, -1], Y: [6, -1], Z: [18, -2.5] },
    },
    {
      id: "goal-line",
      name: "Goal Line",
      positions: {
        Q: [0, -2.5],
        F: [0, -4.5],
        R: [0, -7],
        U: [-6, -1],
        Y: [6, -1],
        Z: [7.5, -2.5],
      },
    },
  ],
  "personnel-30": [
    {
      id: "flexbone",
      name: "Flexbone",
      positions: {
        Q: [0, -2.5],
        F: [0, -5],
        X: [-18, -1],
        R: [-5.5, -2.5],
        H: [5.5, -2.5],
        Z: [18, -1],
      },
    },
    {
      id: "flexbone-trips",
      name: "Flexbone Trips",
      positions: {
        Q: [0, -2.5],
        F: [0, -5],
        X: [-18, -1],
        H: [5.5, -2.5],
        R: [12, -2.5],
        Z: [18, -1],
      },
    },
    {
      id: "diamond",
      name: "Diamond",
      positions: {
        Q: [0, -4.5],
        H: [-3, -4.5],
        F: [3, -4.5],
        R: [0, -7.5],
        X: [-18, -1],
        Z: [18, -1],
      },
    },
  ],
  "personnel-31": [
    {
      id: "wing-t",
      name: "Wing-T",
      positions: {
        Q: [0, -2.5],
        F: [0, -5],
        R: [-3.5, -5],
        X: [-16, -1],
        Y: [6, -1],
        H: [7.5, -2.5],
      },
    },
    {
      id: "gun-wing-t",
      name: "Gun Wing-T",
      positions: {
        Q: [0, -5],
        F: [-2, -5],
        X: [-16, -1],
        Y: [6, -1],
        H: [7.5, -2.5],
        R: [16, -2.5],
      },
    },
    {
      id: "wishbone",
      name: "Wishbone",
      positions: {
        Q: [0, -2.5],
        F: [0, -4.5],
        R: [-2.5, -6.5],
        H: [2.5, -6.5],
        X: [-18, -1],
        Y: [6, -1],
      },
    },
  ],
  "personnel-32": [
    {
      id: "power-i",
      name: "Power I",
      positions: { Q: [0, -2.5], F: [0, -4.5], H: [3, -4.5], R: [0, -7], U: [-6, -1], Y: [6, -1] },
    },
    {
      id: "full-house-t",
      name: "Full House T",
      positions: { Q: [0, -2.5], R: [-3, -5], F: [0, -5], H: [3, -5], U: [-6, -1], Y: [6, -1] },
    },
    {
      id: "double-wing",
      name: "Double Wing",
      positions: {
        Q: [0, -2.5],
        F: [0, -4],
        R: [-7.5, -2.5],
        U: [-6, -1],
        Y: [6, -1],
        H: [7.5, -2.5],
      },
    },
    {
      id: "single-wing",
      name: "Single Wing",
      positions: {
        Q: [-1, -5],
        F: [1, -4.5],
        R: [3, -2.5],
        U: [-6, -1],
        Y: [6, -1],
        H: [7.5, -2.5],
      },
    },
  ],
};
