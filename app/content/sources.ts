interface SourceGroup {
  topic: string;
  sources: { publisher: string; title: string; url: string }[];
}

export const REVIEW_NOTE =
  'This is general information, and no clinician has reviewed it. Care differs between countries, and your own midwife or doctor’s advice comes first.';

/** docs/content.md lists the same pages. */
export const SOURCE_GROUPS: SourceGroup[] = [
  {
    topic: 'Warning signs',
    sources: [
      {
        publisher: 'US Centers for Disease Control and Prevention',
        title: 'Recognizing urgent pregnancy-related warning signs',
        url: 'https://www.cdc.gov/hearher/resources/news-media/recognizing-urgent-warning-signs.html',
      },
      {
        publisher: 'Leeds Teaching Hospitals NHS Trust',
        title: 'Ectopic pregnancy',
        url: 'https://www.leedsth.nhs.uk/services/gynaecology/gatu/early-pregnancy/ectopic-pregnancy/',
      },
      {
        publisher: 'nidirect',
        title: 'Pre-eclampsia',
        url: 'https://www.nidirect.gov.uk/conditions/pre-eclampsia',
      },
      {
        publisher: 'Health Service Executive, Ireland',
        title: 'Your baby’s movements',
        url: 'https://www2.hse.ie/pregnancy-birth/baby-development-pregnancy-stages/baby-development/babys-movements',
      },
      {
        publisher: 'Tommy’s',
        title: 'Signs and symptoms of premature labour',
        url: 'https://www.tommys.org/pregnancy-information/premature-birth/risk-premature-birth/signs-and-symptoms-of-premature-labour',
      },
      {
        publisher: 'ICP Support',
        title: 'Symptoms of intrahepatic cholestasis',
        url: 'https://icpsupport.org/about_symptoms.shtml',
      },
      {
        publisher: 'MSD Manual',
        title: 'After pregnancy: when to call the doctor',
        url: 'https://www.msdmanuals.com/en-in/home/multimedia/table/after-pregnancy-and-childbirth-postpartum-when-to-call-the-doctor',
      },
      {
        publisher: 'Baby Your Baby',
        title: 'Post-birth warning signs',
        url: 'https://babyyourbaby.org/post-birth-warning-signs/',
      },
    ],
  },
  {
    topic: 'Development',
    sources: [
      {
        publisher: 'NHS',
        title: 'Week-by-week guide: week 12',
        url: 'https://www.nhs.uk/start-for-life/pregnancy/week-by-week-guide-to-pregnancy/1st-trimester/week-12/',
      },
      {
        publisher: 'Mayo Clinic',
        title: 'Fetal development: the second trimester',
        url: 'https://www.mayoclinic.org/healthy-lifestyle/pregnancy-week-by-week/in-depth/fetal-development/art-20046151',
      },
      {
        publisher: 'Mayo Clinic',
        title: 'Fetal development: the third trimester',
        url: 'https://mayoclinic.org/healthy-lifestyle/pregnancy-week-by-week/in-depth/fetal-development/art-20045997',
      },
      {
        publisher: 'Louisiana Department of Health',
        title: 'Stages of fetal development: third trimester',
        url: 'https://ldh.la.gov/page/stages-of-fetal-development-third-trimester',
      },
      {
        publisher: 'FirstCry Parenting',
        title: 'Foetal growth chart',
        url: 'https://parenting.firstcry.com/articles/foetal-growth-chart-week-by-week-length-weight/',
      },
    ],
  },
  {
    topic: 'Everyday health',
    sources: [
      {
        publisher: 'Royal Devon University Healthcare NHS Foundation Trust',
        title: 'Vitamins and supplements',
        url: 'https://www.royaldevon.nhs.uk/services/maternity-and-obstetrics-birth-and-babies/vitamins-and-supplements/',
      },
      {
        publisher: 'Tommy’s',
        title: 'Foods to avoid in pregnancy',
        url: 'https://www.tommys.org/pregnancy-information/im-pregnant/nutrition-pregnancy/foods-avoid-pregnancy',
      },
      {
        publisher: 'NHS 111 Wales',
        title: 'Foods to avoid',
        url: 'https://111.wales.nhs.uk/doityourself/pregnancy/FoodsToAvoid/',
      },
      {
        publisher: 'nidirect',
        title: 'Vomiting and morning sickness in pregnancy',
        url: 'https://nidirect.gov.uk/conditions/vomiting-and-morning-sickness-pregnancy',
      },
      {
        publisher: 'Isle of Man Public Health',
        title: 'Physical activity in pregnancy',
        url: 'https://www.gov.im/about-the-government/departments/cabinet-office/public-health/health-improvement/get-active/physical-activity-for-better-health/pregnancy/',
      },
      {
        publisher: 'HealthEd, New Zealand',
        title: 'Sleep on side when baby’s inside',
        url: 'https://healthed.govt.nz/collections/topic-child-health/products/sleep-on-side-when-babys-inside',
      },
      {
        publisher: 'Kent and Medway NHS',
        title: 'Postnatal depression',
        url: 'https://www.kentandmedwaylms.nhs.uk/after-birth/emotional-wellbeing-after-birth/post-natal-depression',
      },
    ],
  },
  {
    topic: 'Care and birth',
    sources: [
      {
        publisher: 'Somerset NHS Foundation Trust',
        title: 'Timeline of care',
        url: 'https://somersetft.nhs.uk/maternity-new/maternity/antenatal-care/antenatal-appointment-plan/timeline-of-care',
      },
      {
        publisher: 'Public Health England',
        title: 'Screening in pregnancy: dating scan',
        url: 'https://www.gov.uk/government/publications/early-pregnancy-scan-brief-description/fetal-anomaly-screening-pregnancy-dating-scan',
      },
      {
        publisher: 'Health for Under 5s',
        title: 'Having a glucose tolerance test in pregnancy',
        url: 'https://healthforunder5s.co.uk/leicestershire/services/your-maternity-service/having-a-glucose-tolerance-test-gtt-in-pregnancy/',
      },
      {
        publisher: 'NHS North West London',
        title: 'Vaccines for pregnant women',
        url: 'https://nwlondonicb.nhs.uk/your-health-services/immunisations-and-vaccinations/vaccines-pregnant-women',
      },
      {
        publisher: 'East Kent Hospitals',
        title: 'Breech presentation after 36 weeks',
        url: 'https://leaflets.ekhuft.nhs.uk/breech-presentation-after-36-weeks-of-pregnancy/html',
      },
      {
        publisher: 'Countess of Chester Hospital',
        title: 'Signs of labour',
        url: 'https://www.coch.nhs.uk/all-services/maternity-services/your-labour-birth/signs-of-labour.aspx',
      },
      {
        publisher: 'Society for Maternal-Fetal Medicine',
        title: 'Definition of term pregnancy',
        url: 'https://old.smfm.org/publications/148-definition-of-term-pregnancy',
      },
      {
        publisher: 'NHS Grampian',
        title: 'Options when your pregnancy reaches 41 weeks',
        url: 'https://www.birthingrampian.scot.nhs.uk/what-are-my-options-when-my-pregnancy-reaches-41-weeks/',
      },
    ],
  },
  {
    topic: 'Wearables in pregnancy',
    sources: [
      {
        publisher: 'JMIR mHealth and uHealth, 2022',
        title: 'Trends in heart rate and heart rate variability during pregnancy',
        url: 'https://mhealth.jmir.org/2022/6/e33458',
      },
      {
        publisher: 'PLOS Digital Health, 2022',
        title:
          'Feasibility of continuous distal body temperature for passive, early pregnancy detection',
        url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC9931282',
      },
      {
        publisher: 'Athletech News',
        title: 'Key takeaways from a study of 10,000 pregnancies',
        url: 'https://athletechnews.com/key-takeaways-oura-study-physiological-changes-during-pregnancy/',
      },
    ],
  },
];
