export { NotFoundScreen as TerminologyScreen } from "@/app/navigation/not-found-screen";
