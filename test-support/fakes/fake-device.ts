/** Fakes of the device's own facilities. Each records its calls or has a field that a test sets. */
import { randomUUID } from "node:crypto";

import type {
  BillingProduct,
  CrashSource,
  KeyPress,
  PickedFile,
  PrintJob,
  StorePurchase,
  TextFile,
  WheelMovement,
} from "@/src/types/services.types";
import { createEmitter } from "@/src/utils/emitter.util";

const MONTHLY_PRICES = { division: 5, state: 10, national: 15, world: 20 };

const PRODUCTS = Object.entries(MONTHLY_PRICES).flatMap(([tier, price]) => [
  { tier, period: "monthly", price: `$${price - 1}.99`, trialPeriod: "week" },
  { tier, period: "yearly", price: `$${price * 10 - 1}.99`, trialPeriod: "month" },
]);

export class FakeBilling {
  outcome: "success" | "expired" | "cancelled" | "refused" | "unavailable" = "success";
  /** What Restore finds. A purchase sets it. */
  ownedPurchase: StorePurchase | null = null;

  private getFailure() {
    const status = this.outcome;
    if (status === "refused") return { status, message: "The store declined the payment." };
    return status === "cancelled" || status === "unavailable" ? { status } : null;
  }

  async getProducts() {
    const products = PRODUCTS.map((item) => ({
      ...item,
      productId: `${item.tier}.${item.period}`,
    }));
    return this.outcome === "unavailable" ? [] : (products as BillingProduct[]);
  }

  async purchase(productId: string) {
    const failure = this.getFailure();
    if (failure) return failure;
    this.ownedPurchase = { productId, receipt: `dev:${this.outcome}` };
    return { status: "purchased" as const, ...this.ownedPurchase };
  }

  async restore() {
    return this.getFailure() ?? { status: "restored" as const };
  }

  async currentEntitlement() {
    return this.ownedPurchase;
  }
}

export class FakePasskeys {
  isSupported = true;
  willCancel = false;
  /** The credential that this device holds. */
  credentialId: string = randomUUID();

  readonly isAvailable = () => this.isSupported;
  readonly getCredential = async () => (this.willCancel ? null : { id: this.credentialId });
  readonly createCredential = this.getCredential;
}

export class FakePrinter {
  readonly printedJobs: PrintJob[] = [];
  readonly sharedJobs: (PrintJob & { fileName: string })[] = [];

  print = async (job: PrintJob) => void this.printedJobs.push(job);
  sharePdf = async (job: PrintJob, fileName: string) =>
    void this.sharedJobs.push({ ...job, fileName });
}

export class FakeFilePicker {
  /** `null` acts as a cancelled picker. */
  nextFile: PickedFile | null = null;

  setFile(name: string, content: string | Uint8Array) {
    const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
    this.nextFile = { name, sizeBytes: bytes.length, readBytes: async () => bytes };
  }

  pickFile = async () => this.nextFile;
}

export class FakeFileSharing {
  readonly sharedFiles: TextFile[] = [];

  shareFile = async (file: TextFile) => void this.sharedFiles.push(file);
}

export class FakeCrashReporter {
  readonly reports: { error: unknown; source: CrashSource }[] = [];

  reportError = (error: unknown, source: CrashSource) => void this.reports.push({ error, source });
}

export class FakeTokenStorage {
  value: string | null = null;

  read = async () => this.value;
  write = async (value: string) => void (this.value = value);
  clear = async () => void (this.value = null);
}

export class FakeKeyValueStorage {
  readonly items = new Map<string, string>();

  getItem = async (key: string) => this.items.get(key) ?? null;
  setItem = async (key: string, value: string) => void this.items.set(key, value);
  removeItem = async (key: string) => void this.items.delete(key);
  getAllKeys = async () => [...this.items.keys()];
}

export function createFakeKeyboard() {
  const { subscribe, emit } = createEmitter<KeyPress>();
  const pressKey = (key: string, modifiers: Partial<KeyPress> = {}) =>
    emit({ key, hasCommandKey: false, hasShiftKey: false, ...modifiers });
  return { subscribe, pressKey };
}

export function createFakeMouseWheel() {
  const { subscribe, emit } = createEmitter<WheelMovement>();
  return {
    subscribe: (_view: unknown, listener: (movement: WheelMovement) => void) => subscribe(listener),
    turnWheel: emit,
  };
}

export function createFakeForeground() {
  const { subscribe, emit } = createEmitter<boolean>();
  return { subscribe, setForeground: emit };
}
