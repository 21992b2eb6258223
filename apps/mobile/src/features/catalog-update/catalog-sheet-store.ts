import { create } from "zustand";

export const useCatalogSheetStore = create(() => ({ isOpen: false }));

export function openCatalogSheet(): void {
  useCatalogSheetStore.setState({ isOpen: true });
}

export function closeCatalogSheet(): void {
  useCatalogSheetStore.setState({ isOpen: false });
}
