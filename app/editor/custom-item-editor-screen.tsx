export { NotFoundScreen as CustomItemEditorScreen } from "@/app/navigation/not-found-screen";
