import { setOf } from '../english/lists.js';

/**
 * The rules of Harper's that are used, under our kind for each. Most of its 885 are for native writers' idioms,
 * brand names and style, or change correct sentences more often than they mend a learner's.
 */
const RULES = {
  agreement: 'IAmAgreement CompoundSubjectI CriteriaPhenomena ThisTypeOfThing',
  tense: 'SinceDuration IfWouldve WishCould UseToUsedTo',
  verbForm: `DidPast SimplePastToPastParticiple LookingForwardTo SupposedTo GetUsedTo WorthToDo OughtToBe WantBe ModalOf
    CanBeSeen AllowTo LetToDo ProgressiveNeedsBe IsBeenAuxSequence AsComparedTo BeWorried BeShocked BeConcerned BeBiased
    BeAllowed BePrejudiced InFavourOfDoing ReasonForDoing HowDoesCompared Payed`,
  article:
    'TheAnother AnAnother TheMy ALongTime ForALongTime FewUnitsOfTimeAgo InAHurry HalfAnHour ForSameReason ASomeTime',
  nounNumber: 'AnotherThings AnotherOnes MostOfTheTimes PointsOfView HumanBeings InDetail LevelOfDetails',
  preposition: `AccuseOf ApartFrom AwaitFor AwareOf BewareOf ByAccident ComprisesOf CraveFor CureFor CuriousAbout DespiteOf
    ExceptOf FascinatedBy FedUpWith FondOn GoodAt InspiredBy InterestedIn InvestIn JealousOf LaughOfAt PassionateAbout
    ResponsibilityFor SameAs SimilarLike TakeALookTo TakeCareOf TakePrideIn AskNoPreposition ArriveOnWeekday GetRidOf
    QuantifierNeedsOf ALittleOfPractice UnderneathOf`,
  grammar: `MoreBetter LessWorse HowItLooksLike ItLooksLikeThat DespiteItIs DoubleNegative HaveNegNoAny DontCan FriendOfMe
    NotOnlyInversion SubjectPronoun CorrectNumberSuffix AfterLater ByOnesOwn SomebodyElses`,
  wordChoice: `ConvenientStore OpenTheLight TakeMedicine DoMistake WinPrize RiseTheQuestion VeryKnown LastButNotLeast
    MakeSense LongTimeAgo OnTheOtherHand InMyOpinion WorseOrWorst PlayAFactor ThanksALot Combinate Provocate`,
  spelling: `OpenCompounds ThenThan ThereToTheir TheirToThere TheyreToTheir ThereOwn ThingThink ThoughThought FeelFell
    SafeToSave SaveToSafe ToLoseTooLoose DoesOrDose SeamToSeem ExtendOrExtent BoarderBorder WaistWaste WasAloud
    TheWhetherWeather RelayOnForRely DoToDueTo AtLeasToLeast AtLestToLeast ExitedExcitedContext AllReady AllThough HowMach
    OfCourse BareInMind PeaceOfMind Instead Nowadays Furthermore Meanwhile Nonetheless Worldwide Widespread Somehow`,
  capitalisation: 'Americas Koreas NationalCapitals OceansAndSeas Holidays UnitedOrganizations',
};

export const KIND_OF_RULE = new Map(
  Object.entries(RULES).flatMap(([kind, rules]) => [...setOf(rules)].map((rule) => [rule, kind])),
);
