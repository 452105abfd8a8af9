import type { PasskeyCreationOptions, PasskeyRequestOptions } from "@/src/generated/types.gen";
import type { ApiClient } from "@/src/services/api/api.client";
import type { BillingPeriod, PaidTier } from "@/src/types/account.types";

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialize their access to it. */
export type SqlDatabase = {
  /** Executes one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Executes one statement that returns no rows. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  executeQuery<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
};

export type SqlDatabaseOpener = {
  openDatabase(name: string): Promise<SqlDatabase>;
  deleteDatabase(name: string): Promise<void>;
};

/** Holds one secret string: the serialized credentials of the signed-in user. */
export type TokenStorage = {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
};

/** The subset of AsyncStorage that the app uses. */
export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
};

export type BillingProduct = {
  /** "TIER.PERIOD", such as "state.monthly". */
  productId: string;
  tier: PaidTier;
  period: BillingPeriod;
  /** Localized by the store, such as "$9.99". */
  price: string;
  trialPeriod: "week" | "month";
};

export type StorePurchase = { productId: string; receipt: string };

export type StoreFailure =
  { status: "cancelled" } | { status: "refused"; message: string } | { status: "unavailable" };

export type Billing = {
  /** Resolves with an empty list when the store is unavailable. */
  getProducts(): Promise<BillingProduct[]>;
  purchase(productId: string): Promise<({ status: "purchased" } & StorePurchase) | StoreFailure>;
  /** Refreshes the device's purchases from the store. `currentEntitlement` then returns them. */
  restore(): Promise<{ status: "restored" } | StoreFailure>;
  currentEntitlement(): Promise<StorePurchase | null>;
};

/** A WebAuthn credential in its JSON form, which the app relays without reading. */
export type CredentialJson = Record<string, unknown>;

/** Both ceremonies resolve with `null` when the user cancels the system prompt. */
export type Passkeys = {
  isAvailable(): boolean;
  createCredential(options: PasskeyCreationOptions): Promise<CredentialJson | null>;
  getCredential(options: PasskeyRequestOptions): Promise<CredentialJson | null>;
};

/** A self-contained HTML document and its page size in points (1/72 inch). */
export type PrintJob = { html: string; pageWidthPoints: number; pageHeightPoints: number };

export type Printer = {
  print(job: PrintJob): Promise<void>;
  /** Absent where the print dialog itself saves PDF files. */
  sharePdf?(job: PrintJob, fileName: string): Promise<void>;
  /**
   * Makes the browser's own Print command print the result of `createJob` instead of the window,
   * until the returned function is called. Absent on a phone.
   */
  interceptSystemPrint?(createJob: () => PrintJob): () => void;
};

export type PickedFile = { name: string; sizeBytes: number; readBytes(): Promise<Uint8Array> };

export type FilePicker = {
  /** Resolves with `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
};

export type TextFile = { name: string; mimeType: string; text: string };

export type FileSharing = {
  /** Opens the share sheet on a phone and downloads the file in a browser. */
  shareFile(file: TextFile): Promise<void>;
};

export type KeyPress = {
  /** A `KeyboardEvent.key` value, with letters in lower case: "z", "Delete", "ArrowLeft". */
  key: string;
  /** Control, or Command on a Mac. */
  hasCommandKey: boolean;
  hasShiftKey: boolean;
};

export type KeyboardShortcuts = {
  /** Reports key presses outside text fields. `listener` returns `true` to consume one. */
  subscribe(listener: (keyPress: KeyPress) => boolean): Unsubscribe;
};

/** `x` and `y` are relative to the view. `deltaY` is in pixels. */
export type WheelMovement = { x: number; y: number; deltaY: number };

export type MouseWheel = {
  /** Reports the wheel over `view`, a `View` ref's value, and keeps the page from handling it. */
  subscribe(view: unknown, listener: (movement: WheelMovement) => void): Unsubscribe;
};

export type NetworkState = { subscribe(listener: (isOnline: boolean) => void): Unsubscribe };

export type ForegroundState = {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
};

export type Clock = {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMilliseconds: number): () => void;
};

export type CrashSource = "render" | "session" | "storage" | "sync";

export type CrashReporter = { reportError(error: unknown, source: CrashSource): void };

/** Every effect that the app has on its surroundings. An entry point builds it. */
export type Services = {
  api: ApiClient;
  databases: SqlDatabaseOpener;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  billing: Billing;
  passkeys: Passkeys;
  printer: Printer;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  keyboardShortcuts: KeyboardShortcuts;
  mouseWheel: MouseWheel;
  network: NetworkState;
  foreground: ForegroundState;
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
  crashReporter: CrashReporter;
};
