import { create } from "zustand";

import { getErrorMessage } from "@/src/services/error-messages";

type Toast = {
  message: string;
  tone?: "info" | "danger";
  action?: { label: string; onPress: () => void };
};

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Tells the coach why a save or a request failed. */
export function showErrorToast(error: unknown): void {
  showToast({ tone: "danger", message: getErrorMessage(error) });
}
