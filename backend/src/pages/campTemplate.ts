/** `<bdi>` and `dir="auto"` keep what the owner wrote in its own direction, in either language. */
export const CAMP_TEMPLATE = `
{{#photos.length}}
<div class="photos" tabindex="0">
  {{#photos}}
  <figure>
    <img src="{{src}}" alt="{{alt}}" loading="{{loading}}">
    <figcaption><bdi dir="ltr">{{counter}}</bdi></figcaption>
  </figure>
  {{/photos}}
</div>
{{/photos.length}}

<article>
  <div>
    <div class="spread">
      <h1><bdi>{{name}}</bdi></h1>
      <span class="tag">{{number}}</span>
    </div>
    <p class="facts caption">
      {{#rating}}<span><span class="star" aria-hidden="true">★</span> <b>{{average}}</b> ({{count}})</span>{{/rating}}
      {{^rating}}<span>{{labels.noReviews}}</span>{{/rating}}
      <span>{{updated}}</span>
    </p>
  </div>

  <div class="tiles">
    {{#prices}}
    <p class="caption">{{days}}<br><b class="price">{{amount}}</b> {{unit}}</p>
    {{/prices}}
    {{#capacity}}
    <p class="spread wide"><span class="row caption">{{> peopleIcon}}{{labels.capacity}}</span> <b>{{capacity}}</b></p>
    {{/capacity}}
  </div>

  <div class="place">
    <div class="row">
      <span class="icon-tile">{{> pinIcon}}</span>
      <p><b>{{city}}</b>{{#address}}<br><bdi class="caption">{{address}}</bdi>{{/address}}</p>
    </div>
    <a class="row" href="{{links.call}}">
      <span class="icon-tile">{{> phoneIcon}}</span>
      <p><b dir="ltr">{{phone}}</b><br><span class="caption">{{labels.moneyAdvice}}</span></p>
    </a>
  </div>

  {{#facilities.length}}
  <section>
    <h2>{{labels.facilities}}</h2>
    <ul class="chips">{{#facilities}}<li dir="auto">{{.}}</li>{{/facilities}}</ul>
  </section>
  {{/facilities.length}}

  {{#features.length}}
  <section>
    <h2>{{labels.features}}</h2>
    <ul>{{#features}}<li class="row">{{> checkIcon}}<bdi>{{.}}</bdi></li>{{/features}}</ul>
  </section>
  {{/features.length}}

  {{#description}}
  <section>
    <h2>{{labels.description}}</h2>
    <p class="description" dir="auto">{{description}}</p>
  </section>
  {{/description}}

  <section class="invitation">
    <p class="caption">{{labels.inTheApp}}</p>
    <a class="button" href="{{links.app}}">{{labels.openInApp}}</a>
  </section>
</article>

<nav class="contact">
  <a class="button filled" href="{{links.call}}">{{> phoneIcon}}{{labels.call}}</a>
  <a class="button" href="{{links.whatsApp}}">{{> chatIcon}}{{labels.whatsApp}}</a>
  <a class="button" href="{{links.directions}}">{{> directionsIcon}}{{labels.directions}}</a>
</nav>`;
