export { NotFoundScreen as ScriptsScreen } from "@/app/navigation/not-found-screen";
