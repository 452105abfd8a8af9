import type { SkillLetter } from "@/src/domain/presets/personnels";
import type { Direction } from "@/src/types/document.types";

type Coordinates = [x: number, y: number];

export type FormationLayout = {
  id: string;
  name: string;
  /** "left" where the call names the receivers' side, away from the tight end. */
  listedDirection?: Direction;
  quarterback: Coordinates;
  positions: Partial<Record<SkillLetter, Coordinates>>;
};

/** Layouts by personnel id. Each has its run strength on the right. */
export const FORMATION_LAYOUTS: Record<string, FormationLayout[]> = {
  "personnel-00": [
    {
      id: "empty",
      name: "Empty",
      quarterback: [0, -5],
      positions: { X: [-18, -1], F: [-12, -2.5], Y: [9, -2.5], H: [14, -2.5], Z: [19, -1] },
    },
    {
      id: "quads",
      name: "Quads",
      quarterback: [0, -5],
      positions: { X: [-18, -1], F: [9, -2.5], Y: [13, -2.5], H: [17, -2.5], Z: [21, -1] },
    },
  ],
  "personnel-10": [
    {
      id: "doubles",
      name: "Doubles",
      quarterback: [0, -5],
      positions: { R: [-2, -5], X: [-18, -1], H: [-12, -2.5], Y: [12, -2.5], Z: [18, -1] },
    },
    {
      id: "trips",
      name: "Trips",
      quarterback: [0, -5],
      positions: { R: [-2, -5], X: [-18, -1], Y: [9, -2.5], H: [14, -2.5], Z: [19, -1] },
    },
    {
      id: "stacks",
      name: "Stacks",
      quarterback: [0, -5],
      positions: { R: [-2, -5], X: [-14, -1], H: [-14, -3], Y: [14, -3], Z: [14, -1] },
    },
    {
      id: "pistol",
      name: "Pistol",
      quarterback: [0, -4.5],
      positions: { R: [0, -7.5], X: [-18, -1], H: [-12, -2.5], Y: [12, -2.5], Z: [18, -1] },
    },
  ],
  "personnel-11": [
    {
      id: "singleback",
      name: "Singleback",
      quarterback: [0, -2.5],
      positions: { R: [0, -7], X: [-18, -1], H: [-12, -2.5], Y: [6, -1], Z: [18, -2.5] },
    },
    {
      id: "gun-deuce",
      name: "Gun Deuce",
      quarterback: [0, -5],
      positions: { R: [-2, -5], X: [-18, -1], H: [-12, -2.5], Y: [6, -1], Z: [18, -2.5] },
    },
    {
      id: "trey",
      name: "Trey",
      quarterback: [0, -5],
      positions: { R: [-2, -5], X: [-18, -1], Y: [6, -1], H: [13, -2.5], Z: [19, -2.5] },
    },
    {
      id: "bunch",
      name: "Bunch",
      quarterback: [0, -5],
      positions: { R: [-2, -5], X: [-16, -1], H: [9, -2.5], Y: [10.5, -1], Z: [12, -2.5] },
    },
    {
      id: "y-off",
      name: "Y Off",
      quarterback: [0, -5],
      positions: { R: [-2, -5], X: [-18, -1], Y: [5.5, -2.5], H: [13, -2.5], Z: [19, -1] },
    },
    {
      id: "nub-trips",
      name: "Nub Trips",
      listedDirection: "left",
      quarterback: [0, -5],
      positions: { R: [2, -5], X: [-19, -1], Z: [-14, -2.5], H: [-9, -2.5], Y: [6, -1] },
    },
    {
      id: "empty-trey",
      name: "Empty Trey",
      quarterback: [0, -5],
      positions: { X: [-18, -1], R: [-12, -2.5], Y: [6, -1], H: [13, -2.5], Z: [19, -2.5] },
    },
  ],
  "personnel-12": [
    {
      id: "ace",
      name: "Ace",
      quarterback: [0, -2.5],
      positions: { R: [0, -7], X: [-18, -2.5], U: [-6, -1], Y: [6, -1], Z: [18, -2.5] },
    },
    {
      id: "ace-wing",
      name: "Ace Wing",
      quarterback: [0, -2.5],
      positions: { R: [0, -7], X: [-18, -1], Y: [6, -1], U: [7.5, -2.5], Z: [18, -2.5] },
    },
    {
      id: "ace-trips",
      name: "Ace Trips",
      quarterback: [0, -2.5],
      positions: { R: [0, -7], U: [-6, -1], Y: [6, -1], X: [13, -2.5], Z: [19, -2.5] },
    },
    {
      id: "pistol-wing",
      name: "Pistol Wing",
      quarterback: [0, -4.5],
      positions: { R: [0, -7.5], X: [-18, -1], Z: [-12, -2.5], Y: [6, -1], U: [7.5, -2.5] },
    },
  ],
  "personnel-20": [
    {
      id: "gun-split",
      name: "Gun Split",
      quarterback: [0, -5],
      positions: { R: [-2, -5], F: [2, -5], X: [-18, -1], H: [12, -2.5], Z: [18, -1] },
    },
    {
      id: "i-slot",
      name: "I Slot",
      quarterback: [0, -2.5],
      positions: { F: [0, -4.5], R: [0, -7], X: [-18, -1], H: [12, -2.5], Z: [18, -1] },
    },
  ],
  "personnel-21": [
    {
      id: "i-pro",
      name: "I Pro",
      quarterback: [0, -2.5],
      positions: { F: [0, -4.5], R: [0, -7], X: [-18, -1], Y: [6, -1], Z: [18, -2.5] },
    },
    {
      id: "i-twins",
      name: "I Twins",
      listedDirection: "left",
      quarterback: [0, -2.5],
      positions: { F: [0, -4.5], R: [0, -7], X: [-18, -1], Z: [-12, -2.5], Y: [6, -1] },
    },
    {
      id: "strong-i",
      name: "Strong I",
      quarterback: [0, -2.5],
      positions: { F: [3, -4.5], R: [0, -7], X: [-18, -1], Y: [6, -1], Z: [18, -2.5] },
    },
    {
      id: "weak-i",
      name: "Weak I",
      quarterback: [0, -2.5],
      positions: { F: [-3, -4.5], R: [0, -7], X: [-18, -1], Y: [6, -1], Z: [18, -2.5] },
    },
    {
      id: "split-backs",
      name: "Split Backs",
      quarterback: [0, -2.5],
      positions: { R: [-2.5, -5], F: [2.5, -5], X: [-18, -1], Y: [6, -1], Z: [18, -2.5] },
    },
  ],
  "personnel-22": [
    {
      id: "i-tight",
      name: "I Tight",
      quarterback: [0, -2.5],
      positions: { F: [0, -4.5], R: [0, -7], U: [-6, -1], Y: [6, -1], Z: [18, -2.5] },
    },
    {
      id: "goal-line",
      name: "Goal Line",
      quarterback: [0, -2.5],
      positions: { F: [0, -4.5], R: [0, -7], U: [-6, -1], Y: [6, -1], Z: [7.5, -2.5] },
    },
  ],
  "personnel-30": [
    {
      id: "flexbone",
      name: "Flexbone",
      quarterback: [0, -2.5],
      positions: { F: [0, -5], X: [-18, -1], R: [-5.5, -2.5], H: [5.5, -2.5], Z: [18, -1] },
    },
    {
      id: "flexbone-trips",
      name: "Flexbone Trips",
      quarterback: [0, -2.5],
      positions: { F: [0, -5], X: [-18, -1], H: [5.5, -2.5], R: [12, -2.5], Z: [18, -1] },
    },
    {
      id: "diamond",
      name: "Diamond",
      quarterback: [0, -4.5],
      positions: { H: [-3, -4.5], F: [3, -4.5], R: [0, -7.5], X: [-18, -1], Z: [18, -1] },
    },
  ],
  "personnel-31": [
    {
      id: "wing-t",
      name: "Wing-T",
      quarterback: [0, -2.5],
      positions: { F: [0, -5], R: [-3.5, -5], X: [-16, -1], Y: [6, -1], H: [7.5, -2.5] },
    },
    {
      id: "gun-wing-t",
      name: "Gun Wing-T",
      quarterback: [0, -5],
      positions: { F: [-2, -5], X: [-16, -1], Y: [6, -1], H: [7.5, -2.5], R: [16, -2.5] },
    },
    {
      id: "wishbone",
      name: "Wishbone",
      quarterback: [0, -2.5],
      positions: { F: [0, -4.5], R: [-2.5, -6.5], H: [2.5, -6.5], X: [-18, -1], Y: [6, -1] },
    },
  ],
  "personnel-32": [
    {
      id: "power-i",
      name: "Power I",
      quarterback: [0, -2.5],
      positions: { F: [0, -4.5], H: [3, -4.5], R: [0, -7], U: [-6, -1], Y: [6, -1] },
    },
    {
      id: "full-house-t",
      name: "Full House T",
      quarterback: [0, -2.5],
      positions: { R: [-3, -5], F: [0, -5], H: [3, -5], U: [-6, -1], Y: [6, -1] },
    },
    {
      id: "double-wing",
      name: "Double Wing",
      quarterback: [0, -2.5],
      positions: { F: [0, -4], R: [-7.5, -2.5], U: [-6, -1], Y: [6, -1], H: [7.5, -2.5] },
    },
    {
      id: "single-wing",
      name: "Single Wing",
      quarterback: [-1, -5],
      positions: { F: [1, -4.5], R: [3, -2.5], U: [-6, -1], Y: [6, -1], H: [7.5, -2.5] },
    },
  ],
};
