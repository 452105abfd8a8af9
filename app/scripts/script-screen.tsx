export { NotFoundScreen as ScriptScreen } from "@/app/navigation/not-found-screen";
