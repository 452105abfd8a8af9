export { NotFoundScreen as EditorScreen } from "@/app/navigation/not-found-screen";
