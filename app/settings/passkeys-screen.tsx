export { NotFoundScreen as PasskeysScreen } from "@/app/navigation/not-found-screen";
